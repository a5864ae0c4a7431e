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

/** Returns undefined unless each of `events` names its classes. */
function listChangedIds(events: LiveEvent[]): string[] | undefined {
  return events.every((event) => event.type === 'class_changed')
    ? events.flatMap(({ classIds }) => classIds)
    : undefined;
}

/** Refetches what each event changed; a burst of events causes few refetches. Returns the function that stops it. */
export function startCacheInvalidator(
  session: Session,
  queryClient: QueryClient,
  listeners: Set<LiveEventListener>,
): () => void {
  const pendingEventsByTopic = new Map<QueryTopic, LiveEvent[]>();
  const timers = new Set<ReturnType<typeof setTimeout>>();

  /** Never resolves after the invalidator has stopped. */
  function waitForDelay(delayMs: number): Promise<unknown> {
    return new Promise((resolve) => {
      if (!listeners.has(handleEvent)) return;
      const timer = setTimeout(() => resolve(timers.delete(timer)), delayMs);
      timers.add(timer);
    });
  }

  async function refetchTopic(topic: QueryTopic, event: LiveEvent): Promise<void> {
    const pendingEvents = pendingEventsByTopic.get(topic) ?? [];
    pendingEvents.push(event);
    if (pendingEventsByTopic.has(topic)) return;
    pendingEventsByTopic.set(topic, pendingEvents);
    while (pendingEvents.length > 0) {
      const member = session.account.getValue()?.member;
      // An administrator's first class adds the teacher's screens.
      if (topic === 'classes' && member?.role === 'admin' && !member.hasClasses)
        void session.refreshAccount();
      await invalidateTopic(queryClient, topic, listChangedIds(pendingEvents.splice(0)));
      await waitForDelay(MIN_REFETCH_INTERVAL_MS);
    }
    pendingEventsByTopic.delete(topic);
  }

  function refetchAll(): void {
    void session.refreshAccount();
    void invalidateTopic(queryClient);
  }

  function handleEvent(event: LiveEvent): void {
    const { type } = event;
    const topic = TOPICS_BY_EVENT_TYPE[type];
    if (topic) void refetchTopic(topic, event);
    else if (type === 'subscribed' || type === 'account_changed') refetchAll();
    else if (type === 'resync') void waitForDelay(Math.random() * MAX_RESYNC_DELAY_MS).then(refetchAll);
  }

  listeners.add(handleEvent);
  return () => {
    listeners.delete(handleEvent);
    for (const timer of timers) clearTimeout(timer);
  };
}
