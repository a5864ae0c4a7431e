import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { DocumentTitle } from '../../ui/document-title';
import { Icon, type IconName } from '../../ui/icon';
import { LogoMark } from '../../ui/logo-mark';
import { Heading, SecondaryText } from '../../ui/text';
import { layout, useAppTheme, useIsWide } from '../../ui/theme';

const TAGLINE = 'Every class planned, equipped and taught.';

const WORKFLOW_STEPS: { icon: IconName; title: string; description: string }[] = [
  {
    icon: 'file-document-outline',
    title: 'Send the plan',
    description: 'A document, or photos of handwritten notes.',
  },
  {
    icon: 'package-variant-closed',
    title: 'Ask for what is missing',
    description: 'The office hears of it before the class starts.',
  },
  {
    icon: 'camera-outline',
    title: 'Photograph the board',
    description: 'With no signal, it waits and sends itself later.',
  },
];

function Wordmark({ tagline }: { tagline?: string }): ReactNode {
  const { frame } = useAppTheme();
  return (
    <View style={styles.iconRow}>
      <LogoMark size={48} />
      <View style={layout.fill}>
        <Text variant="headlineSmall" style={{ color: frame.color }}>
          Lesson Tracker
        </Text>
        {tagline !== undefined && (
          <Text variant="bodySmall" style={[styles.tagline, { color: frame.secondaryColor }]}>
            {tagline}
          </Text>
        )}
      </View>
    </View>
  );
}

function ProductOverview(): ReactNode {
  const { frame } = useAppTheme();
  return (
    <View style={styles.overview}>
      <Wordmark />
      <Text variant="displaySmall" style={[styles.headline, { color: frame.color }]}>
        {TAGLINE}
      </Text>
      <View style={layout.stack}>
        {WORKFLOW_STEPS.map(({ icon, title, description }) => (
          <View key={title} style={layout.stack}>
            <View style={[styles.rule, { backgroundColor: frame.secondaryColor }]} />
            <View style={styles.iconRow}>
              <Icon name={icon} size={28} color={frame.secondaryColor} />
              <View style={layout.fill}>
                <Text variant="titleMedium" style={{ color: frame.color }}>
                  {title}
                </Text>
                <SecondaryText style={{ color: frame.secondaryColor }}>{description}</SecondaryText>
              </View>
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

interface EntryScreenProps {
  title: string;
  description: string;
  /** `main` for a signed-out screen; the signed-in layout has that landmark already. */
  role?: 'main';
  children: ReactNode;
}

/** The branded layout of the screens that come before Home. */
export function EntryScreen({ title, description, role, children }: EntryScreenProps): ReactNode {
  const { colors, frame } = useAppTheme();
  const isWide = useIsWide();
  return (
    <ScrollView
      role={role}
      keyboardShouldPersistTaps="handled"
      style={{ backgroundColor: colors.surface }}
      contentContainerStyle={isWide && styles.columns}
    >
      <DocumentTitle title={title} />
      <View style={[styles.region, isWide && styles.column, { backgroundColor: frame.backgroundColor }]}>
        <View style={styles.content}>{isWide ? <ProductOverview /> : <Wordmark tagline={TAGLINE} />}</View>
      </View>
      <View style={[styles.region, isWide && styles.column]}>
        <View style={[styles.content, layout.stack]}>
          <View style={styles.titles}>
            <Heading level={1} variant="headlineSmall">
              {title}
            </Heading>
            <SecondaryText>{description}</SecondaryText>
          </View>
          {children}
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  columns: { flexGrow: 1, flexDirection: 'row' },
  column: { flex: 1, justifyContent: 'center' },
  region: { alignItems: 'center', padding: 24 },
  content: { width: '100%', maxWidth: 400 },
  titles: { gap: 4 },
  overview: { gap: 40 },
  headline: { fontWeight: '600' },
  tagline: { letterSpacing: 0 },
  iconRow: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  rule: { height: 1, opacity: 0.25 },
});
