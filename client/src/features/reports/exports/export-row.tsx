import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Icon, type IconName } from '../../../ui/icon';
import { SecondaryText } from '../../../ui/text';
import { layout } from '../../../ui/theme';

interface ExportRowProps {
  icon: IconName;
  title: string;
  description: string;
  /** Shown below the description. */
  status?: ReactNode;
  /** The buttons: beside the text, or below it where there is no room. */
  children: ReactNode;
}

export function ExportRow({ icon, title, description, status, children }: ExportRowProps): ReactNode {
  return (
    <View role="group" aria-label={title} style={styles.row}>
      <Icon name={icon} />
      <View style={[layout.fill, layout.wrappingRow, styles.content]}>
        <View style={styles.text}>
          <Text variant="titleMedium">{title}</Text>
          <SecondaryText>{description}</SecondaryText>
          {status}
        </View>
        <View style={[layout.wrappingRow, styles.buttons]}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 16, padding: 16 },
  content: { columnGap: 24 },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 280, gap: 4 },
  buttons: { alignItems: 'flex-start', maxWidth: '100%' },
});
