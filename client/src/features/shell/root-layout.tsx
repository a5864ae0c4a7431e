import { Slot } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { monitorConnectivity } from '../../data/connectivity';
import { Session } from '../../data/session';
import { SessionContext } from '../../data/session-context';
import { useDependencies } from '../../dependencies';
import { PromptProvider } from '../../ui/prompt';
import { layout, useAppTheme } from '../../ui/theme';
import { ThemeProvider } from '../../ui/theme-provider';
import { CrashBoundary } from './crash-boundary';
import { OutdatedAppNotice } from './outdated-app-notice';

/** Keeps every screen clear of the system bars and the keyboard. */
function SafeFrame({ children }: { children: ReactNode }): ReactNode {
  const { colors, frame } = useAppTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <View style={[layout.fill, { backgroundColor: colors.surface, paddingBottom: bottom }]}>
      <StatusBar style="light" />
      <View style={{ height: top, backgroundColor: frame.backgroundColor }} />
      <KeyboardAvoidingView
        behavior="padding"
        style={[layout.fill, { marginLeft: left, marginRight: right }]}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

export function RootLayout(): ReactNode {
  const dependencies = useDependencies();
  const [session] = useState(() => new Session(dependencies, dependencies.defaultServerUrl));

  useEffect(() => {
    void session.restoreAccount();
    return monitorConnectivity(session.connection, dependencies.network);
  }, [session, dependencies]);

  return (
    <SessionContext value={session}>
      <ThemeProvider>
        <PromptProvider>
          <SafeFrame>
            <OutdatedAppNotice />
            <CrashBoundary api={session.connection.api}>
              <Slot />
            </CrashBoundary>
          </SafeFrame>
        </PromptProvider>
      </ThemeProvider>
    </SessionContext>
  );
}
