import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { LOGO_SHAPE } from './logo-shape';
import { useAppTheme } from './theme';

/** The app's mark, a board with a tick, for a background of the frame's colour. */
export function LogoMark({ size }: { size: number }): ReactNode {
  const { color, backgroundColor } = useAppTheme().frame;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${LOGO_SHAPE.size} ${LOGO_SHAPE.size}`}>
        <Rect {...LOGO_SHAPE.board} fill={color} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path {...LOGO_SHAPE.easel} stroke={color} />
          <Path {...LOGO_SHAPE.tick} stroke={backgroundColor} />
        </G>
      </Svg>
    </View>
  );
}
