import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { useAppTheme } from './theme';

/** The app's mark, a board with a tick, for a background of the frame's colour. */
export function LogoMark({ size }: { size: number }): ReactNode {
  const { color, backgroundColor } = useAppTheme().frame;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Rect x={3} y={6} width={42} height={29} rx={4} fill={color} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d="M24 3v3M15 35l-3 10M33 35l3 10" stroke={color} strokeWidth={3.5} />
          <Path d="M15.5 21l6 6L33 14.5" stroke={backgroundColor} strokeWidth={4} />
        </G>
      </Svg>
    </View>
  );
}
