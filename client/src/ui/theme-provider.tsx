import { DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider, type ProviderProps } from 'react-native-paper';

import { Icon, type IconName } from './icon';
import { darkTheme, lightTheme } from './theme';

const paperSettings: ProviderProps['settings'] = {
  icon: ({ name, size, color }) => <Icon name={name as IconName} size={size} color={color} />,
};

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const colors = { ...DefaultTheme.colors, background: theme.colors.background };
  return (
    <PaperProvider theme={theme} settings={paperSettings}>
      <NavigationThemeProvider value={{ ...DefaultTheme, dark: theme.dark, colors }}>
        {children}
      </NavigationThemeProvider>
    </PaperProvider>
  );
}
