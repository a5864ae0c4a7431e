import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Heading } from './text';
import { layout } from './theme';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={layout.tightStack}>
      <Heading>{title}</Heading>
      {children}
    </View>
  );
}
