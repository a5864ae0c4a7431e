import type { LiveEvent } from '@lesson-tracker/domain/events';
import type { QueryClient } from '@tanstack/react-query';
import { createContext, useContext, useEffect } from 'react';

import { invalidateTopic, type QueryTopic } from './query-cache';
import type { Session } from './session';

const MAX_RESYNC_DELAY_MS = 3000;
const MIN_REFETCH_INTERVAL_MS = 500;

const TOPICS_BY_EVENT_TYPE: Partial<Record<LiveEvent['type'], QueryTopic>> = {
  class_changed: 'classes',
  schedule_changed: 'classes',
  file_changed: 'files',
  members_changed: 'members',
  school_changed: 'school',
  notifications_changed: 'notifications',
};

export type LiveEventListener = (event: LiveEvent) => void;

export const LiveEventListenersContext = createContext(new Set<LiveEventListener>());

export function useLiveEventListener(listener: LiveEventListener): void {
  const listeners = useContext(LiveEventListenersContext);
  useEffect(() => {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }, [listeners, listener]);
}

/** Creates the listener that refetches what an event changed. A burst of events causes few refetches. */
export function createCacheInvalidator(session: Session, queryClient: QueryClient): LiveEventListener {
  const staleTopics = new Set<QueryTopic>();
  const refetchingTopics = new Set<QueryTopic>();

  async function refetchTopic(topic: QueryTopic): Promise<void> {
    staleTopics.add(topic);
    if (refetchingTopics.has(topic)) return;
    refetchingTopics.add(topic);
    while (staleTopics.delete(topic)) {
      const member = session.account.getValue()?.member;
      // An administrator's first class adds the teacher's screens.
      if (topic === 'classes' && member?.role === 'admin' && !member.hasClasses)
        void session.refreshAccount();
      await invalidateTopic(queryClient, topic);
      await new Promise((resolve) => setTimeout(resolve, MIN_REFETCH_INTERVAL_MS));
    }
    refetchingTopics.delete(topic);
  }

  function refetchAll(): void {
    void session.refreshAccount();
    void invalidateTopic(queryClient);
  }

  return ({ type }) => {
    const topic = TOPICS_BY_EVENT_TYPE[type];
    if (topic) void refetchTopic(topic);
    else if (type === 'subscribed' || type === 'account_changed') refetchAll();
    else if (type === 'resync') setTimeout(refetchAll, Math.random() * MAX_RESYNC_DELAY_MS);
  };
}
