import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { FileDropAreaProps } from './file-drop-area-props';

/** Files are dropped and pasted only in a browser. */
export function FileDropArea({ style, children }: FileDropAreaProps): ReactNode {
  return <View style={style}>{children}</View>;
}
