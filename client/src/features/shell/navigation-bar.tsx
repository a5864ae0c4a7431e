import { router, usePathname } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Icon } from '../../ui/icon';
import { CountBadge } from '../../ui/status';
import { useAppTheme, useIsWide } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { type Destination, useDestinations } from './destinations';

function getFirstSegment(path: string): string | undefined {
  return path.split('/')[1];
}

function DestinationButton({
  destination: { label, icon, href, count },
  isCurrent,
}: {
  destination: Destination;
  isCurrent: boolean;
}): ReactNode {
  const { colors, frame } = useAppTheme();
  const isWide = useIsWide();
  const { color, secondaryColor } = isWide
    ? frame
    : { color: colors.onSurface, secondaryColor: colors.onSurfaceVariant };
  return (
    <Touchable
      aria-label={count ? `${label}, ${count}` : label}
      aria-current={isCurrent && 'page'}
      onPress={() => router.navigate(href, { dangerouslySingular: true })}
      style={[styles.destination, !isWide && styles.tab]}
    >
      <View style={[styles.indicator, isCurrent && { backgroundColor: colors.primaryContainer }]}>
        <Icon name={icon} color={isCurrent ? colors.onPrimaryContainer : secondaryColor} />
        <View style={styles.badge}>
          <CountBadge count={count} isOnFrame={isWide} />
        </View>
      </View>
      <Text
        variant="labelMedium"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={[styles.label, { color: isCurrent ? color : secondaryColor }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Bottom tabs on a phone and a rail on a wide screen. */
export function NavigationBar(): ReactNode {
  const { colors, frame } = useAppTheme();
  const isWide = useIsWide();
  const destinations = useDestinations();
  const pathname = usePathname();
  // A screen that is no destination, such as Class Detail, stays under the one that it was opened from.
  const [currentHref, setCurrentHref] = useState(destinations[0]?.href);
  const matchingHref = destinations.find(
    ({ href }) => getFirstSegment(href) === getFirstSegment(pathname),
  )?.href;
  if (matchingHref !== undefined && matchingHref !== currentHref) setCurrentHref(matchingHref);

  if (destinations.length === 0) return null;
  const buttons = destinations.map((destination) => (
    <DestinationButton
      key={destination.href}
      destination={destination}
      isCurrent={destination.href === currentHref}
    />
  ));
  return isWide ? (
    <View role="navigation" style={[styles.rail, { backgroundColor: frame.backgroundColor }]}>
      <ScrollView contentContainerStyle={styles.railContent}>{buttons}</ScrollView>
    </View>
  ) : (
    <View
      role="navigation"
      style={[styles.tabs, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}
    >
      {buttons}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { width: 96 },
  railContent: { gap: 8, paddingVertical: 16 },
  tabs: { flexDirection: 'row', borderTopWidth: 1 },
  destination: { alignItems: 'center', gap: 2, paddingVertical: 8, outlineOffset: -3 },
  tab: { flexGrow: 1, flexShrink: 1 },
  indicator: { width: 56, height: 32, borderRadius: 16, alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', top: -4, left: 32 },
  label: { letterSpacing: 0 },
});
