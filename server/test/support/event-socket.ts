import { expect, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';

/** Opens the user's live connection until the end of the test, and records its events and close code. */
export async function openEventSocket(server, { token }) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/api/events`, {
    headers: { authorization: `Bearer ${token}` },
  });
  const connection = {
    socket,
    events: [],
    closeCode: new Promise((resolve) => socket.once('close', resolve)),
    waitForEvent: (expected) =>
      vi.waitFor(() => expect(connection.events).toContainEqual(expect.objectContaining(expected)), {
        timeout: 20_000,
        interval: 10,
      }),
  };
  socket.on('message', (data) => connection.events.push(JSON.parse(String(data))));
  onTestFinished(() => socket.terminate());
  await connection.waitForEvent({ type: 'subscribed' });
  return connection;
}
