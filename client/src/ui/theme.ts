import { StyleSheet, useWindowDimensions } from 'react-native';
import { configureFonts, DefaultTheme, type MD3Theme, useTheme } from 'react-native-paper';

export const CORNER_RADIUS = 8;
export const TOUCH_TARGET_SIZE = 48;
/** Text in a bar that does not scroll grows only this much, so that content keeps its room. */
export const MAX_BAR_FONT_SCALE = 1.4;
const WIDE_LAYOUT_MIN_WIDTH = 900;

export type Tone = 'neutral' | 'info' | 'warning' | 'success' | 'danger';

export interface AppTheme extends MD3Theme {
  tones: Record<Tone, { color: string; backgroundColor: string }>;
  /** The top bar on a phone and the navigation rail on a wide screen. */
  frame: { backgroundColor: string; color: string; secondaryColor: string };
}

const fonts = configureFonts({
  config: {
    headlineSmall: { fontWeight: '600' },
    titleLarge: { fontWeight: '600', fontSize: 20 },
    titleMedium: { fontWeight: '600', letterSpacing: 0 },
    titleSmall: { fontWeight: '600' },
    bodyLarge: { letterSpacing: 0 },
    bodyMedium: { letterSpacing: 0 },
    bodySmall: { letterSpacing: 0.1 },
  },
});

/** Paper's Babel plugin has no mapping for `MD3LightTheme` or `MD3DarkTheme`: either bundles the whole library. */
function createTheme({ dark }: Pick<MD3Theme, 'dark'>): AppTheme {
  const selectColor = (lightColor: string, darkColor: string): string => (dark ? darkColor : lightColor);
  const tones = {
    neutral: { color: selectColor('#3F4949', '#CBD4D3'), backgroundColor: selectColor('#E5E9E9', '#303939') },
    info: { color: selectColor('#0B4A94', '#B5D2FF'), backgroundColor: selectColor('#DCE9FC', '#16365E') },
    warning: { color: selectColor('#6B4200', '#FFD68A'), backgroundColor: selectColor('#FFE8B8', '#4A3200') },
    success: { color: selectColor('#14592A', '#A2E3B0'), backgroundColor: selectColor('#D5F0DA', '#15401F') },
    danger: { color: selectColor('#A3160F', '#FFB9B1'), backgroundColor: selectColor('#FDE3E0', '#5C1712') },
  };
  const primary = selectColor('#00625F', '#7AD5CE');
  const onPrimary = selectColor('#FFFFFF', '#003735');
  const primaryContainer = selectColor('#CDECE8', '#124B48');
  const onPrimaryContainer = selectColor('#003230', '#C4F1EC');
  const surface = selectColor('#FFFFFF', '#1A2020');
  const raisedSurface = selectColor('#FFFFFF', '#242C2C');
  const onSurface = selectColor('#171D1D', '#E0E4E3');
  return {
    ...DefaultTheme,
    dark,
    fonts,
    tones,
    frame: {
      backgroundColor: selectColor('#004744', '#0B2B2A'),
      color: '#FFFFFF',
      secondaryColor: '#B9DAD7',
    },
    colors: {
      ...DefaultTheme.colors,
      primary,
      onPrimary,
      primaryContainer,
      onPrimaryContainer,
      secondary: primary,
      onSecondary: onPrimary,
      secondaryContainer: primaryContainer,
      onSecondaryContainer: onPrimaryContainer,
      inversePrimary: selectColor('#7AD5CE', '#00625F'),
      background: selectColor('#F3F5F5', '#101414'),
      onBackground: onSurface,
      surface,
      onSurface,
      surfaceVariant: tones.neutral.backgroundColor,
      onSurfaceVariant: selectColor('#465252', '#B4C0BF'),
      surfaceDisabled: `${onSurface}1F`,
      onSurfaceDisabled: `${onSurface}61`,
      inverseSurface: onSurface,
      inverseOnSurface: surface,
      outline: selectColor('#6F7B7A', '#879392'),
      outlineVariant: selectColor('#D8DFDE', '#333D3C'),
      error: tones.danger.color,
      onError: selectColor('#FFFFFF', '#601410'),
      errorContainer: tones.danger.backgroundColor,
      onErrorContainer: tones.danger.color,
      backdrop: 'rgba(0, 16, 15, 0.56)',
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: raisedSurface,
        level3: raisedSurface,
        level4: raisedSurface,
        level5: raisedSurface,
      },
    },
  };
}

export const lightTheme = createTheme({ dark: false });
export const darkTheme = createTheme({ dark: true });

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}

/** Scales `width`, which holds text, by the device's text size. */
export function useTextWidth(width: number): number {
  return width * useWindowDimensions().fontScale;
}

export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  stack: { gap: 16 },
  tightStack: { gap: 8 },
  padded: { padding: 16 },
  tabularFigures: { fontVariant: ['tabular-nums'] },
});
