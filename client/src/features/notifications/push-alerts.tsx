import type { LiveEvent } from '@lesson-tracker/domain/events';
import { type PushContent, pushDataSchema } from '@lesson-tracker/domain/schemas/notifications';
import { usePathname } from 'expo-router';
import { type ReactNode, useCallback, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useLiveEventListener } from '../../data/live-events';
import { useAccount, useSession } from '../../data/session-context';
import { useStore } from '../../data/store';
import { useDependencies } from '../../dependencies';
import { IconButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Panel } from '../../ui/panel';
import { SecondaryText } from '../../ui/text';
import { layout, TOUCH_TARGET_SIZE, useAppTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { usePushPermissionQuery } from './queries';
import { useOpenNotification } from './use-open-notification';

const ALERT_DURATION_MS = 8000;

/** Subscribes the device, opens a tapped system alert, and removes the alerts when the member's access ends. */
function useSystemAlerts(): void {
  const { pushReceiver } = useDependencies();
  const session = useSession();
  const staffId = useAccount().member?.staffId;
  const tapData = useStore(pushReceiver.tapData);
  const openNotification = useEffectEvent(useOpenNotification());
  // On a cold start, the redirect from `/` to Home would replace the opened screen.
  const isRedirecting = usePathname() === '/';
  usePushPermissionQuery();

  useEffect(() => {
    if (tapData === null || isRedirecting) return;
    pushReceiver.tapData.setValue(null);
    const { data } = pushDataSchema.safeParse(tapData);
    if (data) openNotification(data);
  }, [pushReceiver, tapData, isRedirecting]);

  useEffect(
    () => () => {
      if (session.account.getValue()?.member?.staffId !== staffId)
        pushReceiver.clearAlerts().catch(console.warn);
    },
    [pushReceiver, session, staffId],
  );
}

/** Shows the latest `push` event as a banner. The server sends none to a device that has system alerts. */
export function PushAlerts(): ReactNode {
  const { colors } = useAppTheme();
  const [content, setContent] = useState<PushContent>();
  const openNotification = useOpenNotification();
  useSystemAlerts();
  useLiveEventListener(
    useCallback((event: LiveEvent) => event.type === 'push' && setContent(event.content), []),
  );

  useEffect(() => {
    if (content === undefined) return;
    const timer = setTimeout(() => setContent(undefined), ALERT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [content]);

  return (
    <View aria-live="polite" style={styles.container}>
      {content && (
        <Panel style={styles.banner}>
          <Touchable
            onPress={() => {
              setContent(undefined);
              openNotification(content.data);
            }}
            style={[layout.fill, styles.content]}
          >
            <Icon name="bell-ring-outline" color={colors.primary} />
            <View style={layout.fill}>
              <Text variant="titleSmall">{content.title}</Text>
              <SecondaryText numberOfLines={2}>{content.body}</SecondaryText>
            </View>
          </Touchable>
          <IconButton icon="close" label="Dismiss alert" onPress={() => setContent(undefined)} />
        </Panel>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: 4,
    // The top bar's Back or Close button stays usable.
    left: TOUCH_TARGET_SIZE + 4,
    right: 4,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: 440,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.3)',
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 8,
    paddingLeft: 12,
    outlineOffset: -3,
  },
});
