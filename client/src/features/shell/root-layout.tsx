import { Slot } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { monitorConnectivity } from '../../data/connectivity';
import { loadServerUrl } from '../../data/server-url';
import { Session } from '../../data/session';
import { SessionContext, SetSessionContext } from '../../data/session-context';
import { createUncaughtErrorReporter } from '../../data/telemetry';
import { useDependencies } from '../../dependencies';
import { PromptProvider } from '../../ui/prompt';
import { layout, useAppTheme } from '../../ui/theme';
import { ThemeProvider } from '../../ui/theme-provider';
import { CrashBoundary } from './crash-boundary';
import { OutdatedAppNotice } from './outdated-app-notice';

/** Keeps every screen clear of the system bars and the keyboard. Its id ends the splash screen of index.html. */
function SafeFrame({ children }: { children: ReactNode }): ReactNode {
  const { colors, frame } = useAppTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <View id="app-frame" style={[layout.fill, { backgroundColor: colors.surface, paddingBottom: bottom }]}>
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

function SessionFrame({ session }: { session: Session }): ReactNode {
  const { network, addUncaughtErrorListener } = useDependencies();
  const { connection } = session;

  useEffect(() => void session.restoreAccount(), [session]);
  useEffect(() => monitorConnectivity(connection, network), [connection, network]);
  useEffect(
    () => addUncaughtErrorListener(createUncaughtErrorReporter(connection.api)),
    [addUncaughtErrorListener, connection],
  );

  return (
    <SessionContext value={session}>
      <OutdatedAppNotice />
      <CrashBoundary api={connection.api}>
        <Slot />
      </CrashBoundary>
    </SessionContext>
  );
}

export function RootLayout(): ReactNode {
  const dependencies = useDependencies();
  const [session, setSession] = useState<Session>();

  useEffect(() => {
    void loadServerUrl(dependencies).then((serverUrl) => setSession(new Session(dependencies, serverUrl)));
  }, [dependencies]);

  return (
    <SetSessionContext value={setSession}>
      <ThemeProvider>
        <PromptProvider>
          <SafeFrame>{session && <SessionFrame session={session} />}</SafeFrame>
        </PromptProvider>
      </ThemeProvider>
    </SetSessionContext>
  );
}
