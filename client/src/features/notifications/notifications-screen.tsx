import { describeNotification } from '@lesson-tracker/domain/rules/notification-text';
import { getNotificationPath } from '@lesson-tracker/domain/rules/notifications';
import type { Notification } from '@lesson-tracker/domain/schemas/notifications';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useIsOnline, useMember } from '../../data/session-context';
import { useNow } from '../../data/use-now';
import { formatDay, formatDayAndTime, formatTime } from '../../ui/format';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { Heading, SecondaryText } from '../../ui/text';
import { layout, useAppTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { NotificationIcon } from './notification-icon';
import { PushInvitation } from './push-permission';
import { useMarkAllReadMutation, useNotificationsQuery, useUnreadCountQuery } from './queries';
import { useOpenNotification } from './use-open-notification';

function formatDayHeading(timestamp: string, now: Date): string {
  return ['Today', 'Yesterday'][differenceInCalendarDays(now, timestamp)] ?? formatDay(timestamp);
}

function NotificationRow({ notification }: { notification: Notification }): ReactNode {
  const { colors } = useAppTheme();
  const openNotification = useOpenNotification();
  const { id, type, details, read, createdAt } = notification;
  const { title, body } = describeNotification(notification, formatDayAndTime);
  const time = formatTime(createdAt);
  return (
    <Touchable
      aria-label={`${read ? '' : 'Unread: '}${title}, ${time}, ${body}`}
      onPress={() =>
        openNotification({ path: getNotificationPath(notification), notificationId: read ? undefined : id })
      }
      style={[styles.row, { backgroundColor: colors.surface }]}
    >
      <NotificationIcon type={type} change={details.change} />
      <View style={[layout.fill, styles.text]}>
        <View style={styles.line}>
          <Text variant={read ? 'bodyMedium' : 'titleSmall'} style={layout.fill}>
            {title}
          </Text>
          <SecondaryText variant="bodySmall" style={[layout.tabularFigures, styles.time]}>
            {time}
          </SecondaryText>
        </View>
        <View style={styles.line}>
          <SecondaryText style={[layout.fill, styles.body]}>{body}</SecondaryText>
          <View style={[styles.unreadMark, !read && { backgroundColor: colors.primary }]} />
        </View>
      </View>
    </Touchable>
  );
}

export function NotificationsScreen(): ReactNode {
  const { role } = useMember();
  const now = useNow();
  const isOnline = useIsOnline();
  const query = useNotificationsQuery();
  const unreadCount = useUnreadCountQuery().data?.unreadCount ?? 0;
  const { mutate } = useMarkAllReadMutation();
  const newestId = query.data?.[0]?.id;
  const markAllRead = (): void => mutate({ body: { newestId } });

  return (
    <Screen
      title="Notifications"
      navigation="none"
      isScrollable={false}
      actions={
        isOnline && newestId && unreadCount > 0
          ? [{ icon: 'check-all', label: 'Mark all read', onPress: markAllRead }]
          : []
      }
    >
      <PagedList
        query={query}
        extraData={now}
        contentContainerStyle={styles.list}
        ListHeaderComponent={PushInvitation}
        renderItem={({ item, index }) => {
          const previousItem = query.data?.[index - 1];
          const isFirstOfDay =
            !previousItem || differenceInCalendarDays(previousItem.createdAt, item.createdAt) !== 0;
          return (
            <>
              {isFirstOfDay && (
                <Heading variant="titleSmall" style={styles.heading}>
                  {formatDayHeading(item.createdAt, now)}
                </Heading>
              )}
              <NotificationRow notification={item} />
            </>
          );
        }}
        emptyState={
          <EmptyState
            icon="bell-outline"
            title="No notifications yet"
            hint={
              role === 'admin'
                ? 'New plans, requests and evidence will appear here.'
                : 'Queries, approvals and changes to your classes will appear here.'
            }
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { alignSelf: 'center', width: '100%', maxWidth: 720, paddingBottom: 16 },
  heading: { paddingHorizontal: 16, paddingTop: 16, paddingBottom: 8 },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
    outlineOffset: -3,
  },
  text: { gap: 2 },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  time: { paddingTop: 2 },
  body: { letterSpacing: 0 },
  unreadMark: { width: 8, height: 8, marginTop: 6, borderRadius: 4 },
});
