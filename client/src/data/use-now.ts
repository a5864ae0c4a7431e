import { useEffect, useState } from 'react';

import { useSession } from './session-context';

const MINUTE_MS = 60_000;

/** Returns the server's time. The component renders again at each full minute and at the timestamp `updateAt`. */
export function useNow(updateAt?: string): Date {
  const { connection } = useSession();
  const [now, setNow] = useState(() => connection.getNow());

  useEffect(() => {
    const updateNow = (): void => setNow(connection.getNow());
    const nextMinuteMs = (Math.floor(now.getTime() / MINUTE_MS) + 1) * MINUTE_MS;
    const updateAtMs = Date.parse(updateAt ?? '');
    const nextUpdateMs = updateAtMs > now.getTime() ? Math.min(updateAtMs, nextMinuteMs) : nextMinuteMs;
    const timer = setTimeout(updateNow, Math.min(nextUpdateMs - connection.getNow().getTime(), MINUTE_MS));
    const unsubscribe = connection.clockOffsetMs.subscribe(updateNow);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [connection, now, updateAt]);

  return now;
}
