import type { Notification, NotificationPreferences } from '@lesson-tracker/domain/schemas/notifications';
import { type UseInfiniteQueryResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type ApiMutation, useApiMutation } from '../../data/mutations';
import { type ResponseOf, useApiQuery, usePagedQuery } from '../../data/queries';
import type { Api } from '../../data/server-connection';
import { useAccount, useApi } from '../../data/session-context';
import { type PushState, useDependencies } from '../../dependencies';

export function useNotificationsQuery(): UseInfiniteQueryResult<Notification[]> {
  return usePagedQuery('notifications', 'listNotifications', { query: {} });
}

export function useUnreadCountQuery(): UseQueryResult<{ unreadCount: number }> {
  const role = useAccount().member?.role;
  return useApiQuery(
    'notifications',
    'getUnreadCount',
    {},
    { enabled: role === 'teacher' || role === 'admin' },
  );
}

export function useMarkReadMutation(): ApiMutation<'markNotificationRead'> {
  return useApiMutation('markNotificationRead', { topics: ['notifications'], offersRetry: false });
}

export function useMarkAllReadMutation(): ApiMutation<'markAllNotificationsRead'> {
  return useApiMutation('markAllNotificationsRead', { topics: ['notifications'] });
}

export function usePreferencesQuery(): UseQueryResult<NotificationPreferences> {
  return useApiQuery('notifications', 'getNotificationPreferences', {});
}

export function useUpdatePreferencesMutation(): ApiMutation<'updateNotificationPreferences'> {
  return useApiMutation('updateNotificationPreferences', { topics: ['notifications'] });
}

const pushServicesByApi = new WeakMap<Api, Promise<ResponseOf<'getPushServices'>>>();

/** Fetches the server's push settings once for each start of the app. A failed request is repeated. */
function loadPushServices(api: Api): Promise<ResponseOf<'getPushServices'>> {
  const request = pushServicesByApi.get(api) ?? api.getPushServices();
  pushServicesByApi.set(api, request);
  request.catch(() => pushServicesByApi.delete(api));
  return request;
}

/**
 * Queries the device's permission and makes the server's subscription match it. It runs again on each return
 * to the foreground, since the user can change the permission and the service can replace the address.
 */
export function usePushPermissionQuery(): UseQueryResult<PushState['permission']> {
  const api = useApi();
  const { pushReceiver } = useDependencies();
  return useQuery({
    queryKey: ['pushPermission'],
    async queryFn() {
      const { permission, target } = await pushReceiver.getState(await loadPushServices(api));
      if (target) await api.savePushSubscription({ body: target });
      else if (permission !== 'unsupported') await api.deletePushSubscription();
      return permission;
    },
    enabled: useAccount().member !== null,
    refetchInterval: false,
  });
}
