import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

import { CORNER_RADIUS, lightTheme } from './theme';

const QUIET_ZONE_MODULE_COUNT = 4;

/** Dark on light in both themes, since many scanners cannot read an inverted code. */
export function QrCode({ text, label }: { text: string; label: string }): ReactNode {
  const { size, data } = useMemo(() => encode(text, { ecc: 'M', border: QUIET_ZONE_MODULE_COUNT }), [text]);
  const path = data
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
  return (
    <View accessible role="img" aria-label={label} style={styles.image}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill={lightTheme.colors.surface} />
        <Path d={path} fill={lightTheme.colors.onSurface} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  image: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 320,
    aspectRatio: 1,
    borderRadius: CORNER_RADIUS,
    overflow: 'hidden',
  },
});
