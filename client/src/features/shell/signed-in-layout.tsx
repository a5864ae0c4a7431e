import {
  Redirect,
  Stack,
  useGlobalSearchParams,
  useIsFocused,
  usePathname,
  useSegments,
  useUnstableGlobalHref,
} from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccountProvider } from '../../data/account-provider';
import { useApi, useSession } from '../../data/session-context';
import { useStore } from '../../data/store';
import { LoadingState } from '../../ui/states';
import { layout, useIsWide } from '../../ui/theme';
import { parseJoinCode } from '../auth/navigation';
import { useOfflineClassesQuery } from '../classes/offline-classes';
import { PushAlerts } from '../notifications/push-alerts';
import { UploadQueueProvider } from '../uploads/upload-queue-provider';
import { CrashBoundary } from './crash-boundary';
import { NavigationBar } from './navigation-bar';
import { ReleaseNotice } from './release-notice';
import { RoleGuard } from './role-guard';

const FORMS_GROUP = '(forms)';
const SCREEN_OPTIONS = { headerShown: false, animation: 'fade', animationDuration: 150 } as const;
const FORM_OPTIONS = { ...SCREEN_OPTIONS, presentation: 'containedTransparentModal' } as const;

/** A screen stays visible under a form, so `inert` removes its controls from the web's tab order. */
function ScreenContainer({ routeName, children }: { routeName: string; children: ReactNode }): ReactNode {
  return (
    <View style={layout.fill} {...{ inert: !useIsFocused() }}>
      <CrashBoundary api={useApi()}>
        <RoleGuard routeName={routeName}>{children}</RoleGuard>
      </CrashBoundary>
    </View>
  );
}

function useIsFormOpen(): boolean {
  const segments: string[] = useSegments();
  return segments.includes(FORMS_GROUP);
}

/** On a phone, a form, Plan Review and Evidence Review take the whole screen. */
function BottomTabs(): ReactNode {
  const { classId } = useGlobalSearchParams();
  const isReview = usePathname().startsWith('/admin/') && Boolean(classId);
  return !useIsFormOpen() && !isReview && <NavigationBar />;
}

function AppFrame(): ReactNode {
  const isWide = useIsWide();
  // Keeps them current on every screen.
  useOfflineClassesQuery();
  return (
    <View style={[layout.fill, isWide && styles.wideFrame]}>
      {isWide && <NavigationBar />}
      <View role="main" style={layout.fill}>
        <Stack
          screenOptions={({ route }) => (route.name.includes(FORMS_GROUP) ? FORM_OPTIONS : SCREEN_OPTIONS)}
          screenLayout={({ route, children }) => (
            <ScreenContainer routeName={route.name}>{children}</ScreenContainer>
          )}
        />
        <PushAlerts />
        <ReleaseNotice isHidden={useIsFormOpen()} />
      </View>
      {!isWide && <BottomTabs />}
    </View>
  );
}

/** The `(app)` group. Its role groups have no layouts of their own, so all screens share one back stack. */
export function SignedInLayout(): ReactNode {
  const account = useStore(useSession().account);
  // The link that was opened while signed out. After a sign-out, the next user starts at their own Home.
  const [requestedHref, setRequestedHref] = useState<string>(useUnstableGlobalHref());
  if (account && requestedHref !== '/') setRequestedHref('/');

  if (account === undefined) return <LoadingState />;
  if (account === null)
    return (
      <Redirect
        href={{
          pathname: parseJoinCode(requestedHref) ? '/sign-up' : '/sign-in',
          params: requestedHref === '/' ? {} : { next: requestedHref },
        }}
      />
    );
  return (
    <AccountProvider account={account}>
      <UploadQueueProvider>
        <AppFrame />
      </UploadQueueProvider>
    </AccountProvider>
  );
}

const styles = StyleSheet.create({ wideFrame: { flexDirection: 'row' } });
