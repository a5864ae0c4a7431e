import { HEARTBEAT_INTERVAL_MS, type LiveEvent, liveEventSchema } from '@lesson-tracker/domain/events';
import { eventsRoute } from '@lesson-tracker/domain/routes/system';

import type { Network } from '../dependencies';
import type { Session } from './session';

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const INACTIVITY_TIMEOUT_MS = HEARTBEAT_INTERVAL_MS * 1.5;

/** Keeps a WebSocket open while the server is reachable. Returns the function that stops it. */
export function startLiveConnection(
  session: Session,
  network: Network,
  handleEvent: (event: LiveEvent) => void,
): () => void {
  const { connection } = session;
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  function restartTimer(callback: () => unknown, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSocket(): void {
    clearTimeout(timer);
    if (socket === undefined) return;
    socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
  }

  function handleDisconnect(): void {
    closeSocket();
    // React Native reports every failure as 1006, so a request finds out if the session or the network ended.
    void session.refreshAccount();
    const maxDelayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount++, MAX_RECONNECT_DELAY_MS);
    restartTimer(openSocket, maxDelayMs * (0.5 + Math.random() / 2));
  }

  async function openSocket(): Promise<void> {
    const headers = await connection.getAuthHeaders();
    closeSocket();
    if (isStopped || !connection.isOnline.getValue()) return;
    socket = network.openSocket(connection.serverUrl.replace(/^http/, 'ws') + eventsRoute.path, headers);
    restartTimer(handleDisconnect, INACTIVITY_TIMEOUT_MS);
    socket.onclose = handleDisconnect;
    socket.onmessage = ({ data }) => {
      failureCount = 0;
      restartTimer(handleDisconnect, INACTIVITY_TIMEOUT_MS);
      // A newer server may send event types that this build does not know.
      const event = liveEventSchema.safeParse(JSON.parse(String(data))).data;
      if (event) handleEvent(event);
    };
  }

  const unsubscribe = connection.isOnline.subscribe(() => void openSocket());
  void openSocket();
  return () => {
    isStopped = true;
    unsubscribe();
    closeSocket();
  };
}
