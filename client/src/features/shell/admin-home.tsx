import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useApiQuery } from '../../data/queries';
import { useMember } from '../../data/session-context';
import { Screen, type ScreenProps } from '../../ui/screen';
import { CountBadge } from '../../ui/status';
import { CORNER_RADIUS, TOUCH_TARGET_SIZE, useAppTheme, useIsWide } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { UnconfirmedNotice } from '../resources/unconfirmed-notice';

const NOTICE_WIDTH = 504;
/** From this width, the notice of unconfirmed resources fits beside the tabs. */
const MIN_SHARED_ROW_WINDOW_WIDTH = 1240;

const TABS = [
  { name: 'plans', label: 'Plans to Review', countName: 'planCount' },
  { name: 'resources', label: 'Resource Requests', countName: 'requestCount' },
  { name: 'evidence', label: 'Evidence', countName: 'evidenceCount' },
  { name: 'schedule', label: 'Schedule', countName: null },
] as const;

/** The header and tabs of Admin Home. Each tab is its own route, which passes its content as `children`. */
export function AdminHome({
  tab,
  children,
}: {
  tab: (typeof TABS)[number]['name'];
  children: ReactNode;
}): ReactNode {
  const { colors } = useAppTheme();
  const isWide = useIsWide();
  const { width, fontScale } = useWindowDimensions();
  const isNoticeBesideTabs = width >= MIN_SHARED_ROW_WINDOW_WIDTH * fontScale;
  const { schoolName, hasClasses } = useMember();
  const counts = useApiQuery('classes', 'getQueueCounts', {}).data;
  const actions: ScreenProps['actions'] = [
    { icon: 'magnify', label: 'Search plans', onPress: () => router.push('/search') },
  ];
  if (hasClasses && !isWide)
    actions.push({
      icon: 'calendar-month-outline',
      label: 'My classes',
      onPress: () => router.push('/schedule'),
    });

  return (
    <Screen title={schoolName} navigation="none" actions={actions} isScrollable={false}>
      <View style={[styles.tabRow, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}>
        <View role="tablist" style={styles.tabs}>
          {TABS.map(({ name, label, countName }) => {
            const count = countName ? counts?.[countName] : undefined;
            return (
              <Touchable
                key={name}
                role="tab"
                aria-label={count ? `${label}, ${count}` : label}
                aria-selected={name === tab}
                onPress={() => name !== tab && router.replace(`/admin/${name}`)}
                style={[
                  styles.tab,
                  isWide ? styles.wideTab : styles.narrowTab,
                  { borderColor: name === tab ? colors.primary : 'transparent' },
                ]}
              >
                <Text
                  variant={isWide ? 'labelLarge' : 'labelMedium'}
                  maxFontSizeMultiplier={1.2}
                  style={[styles.label, { color: name === tab ? colors.primary : colors.onSurfaceVariant }]}
                >
                  {isWide ? label : label.replace(/ (?=\w+$)/, '\n')}
                </Text>
                <CountBadge count={count} />
              </Touchable>
            );
          })}
        </View>
        {isNoticeBesideTabs && (
          <View style={[styles.notice, { width: NOTICE_WIDTH * fontScale }]}>
            <UnconfirmedNotice />
          </View>
        )}
      </View>
      {!isNoticeBesideTabs && <UnconfirmedNotice />}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabRow: { flexDirection: 'row', borderBottomWidth: 1 },
  tabs: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignSelf: 'flex-end' },
  notice: {
    minHeight: TOUCH_TARGET_SIZE,
    marginVertical: 4,
    marginRight: 16,
    borderRadius: CORNER_RADIUS,
    overflow: 'hidden',
  },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 52,
    borderBottomWidth: 3,
    outlineOffset: -3,
  },
  wideTab: { gap: 8, paddingHorizontal: 16 },
  narrowTab: { flexGrow: 1, gap: 4, paddingHorizontal: 2 },
  label: { textAlign: 'center', letterSpacing: 0 },
});
