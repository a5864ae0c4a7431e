import { createDecipheriv, hkdfSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { Agent } from 'node:https';
import { connect } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';

const EXPO_LIMITS = { messagesPerRequest: 100, messagesPerSecond: 600, messageBytes: 4096, receiptIds: 1000 };
const MAX_WEB_PUSH_BODY_BYTES = 4096;

function createExpoError(status, code) {
  return { status, body: { errors: [{ code, message: code }] } };
}

function createErrorTicket(error, token) {
  return { status: 'error', message: `${error} for ${token}`, details: { error } };
}

/** Decrypts a Web Push body as a browser does (RFC 8291). */
export function decryptWebPushBody(body, keyPair, authSecret) {
  const [salt, senderKey, record] = [body.subarray(0, 16), body.subarray(21, 86), body.subarray(86)];
  const keyInfo = Buffer.concat([Buffer.from('WebPush: info\0'), keyPair.getPublicKey(), senderKey]);
  const secret = hkdfSync(
    'sha256',
    keyPair.computeSecret(senderKey),
    Buffer.from(authSecret, 'base64url'),
    keyInfo,
    32,
  );
  const deriveKey = (label, length) =>
    Buffer.from(hkdfSync('sha256', secret, salt, `Content-Encoding: ${label}\0`, length));
  const decipher = createDecipheriv('aes-128-gcm', deriveKey('aes128gcm', 16), deriveKey('nonce', 12));
  decipher.setAuthTag(record.subarray(-16));
  const paddedText = Buffer.concat([decipher.update(record.subarray(0, -16)), decipher.final()]);
  return JSON.parse(paddedText.subarray(0, paddedText.lastIndexOf(2)).toString());
}

/** Starts a loopback server that answers as Expo's push API and, at any other path, as a Web Push service. */
export async function startPushServiceSimulator() {
  const createState = () => ({
    /** Responses that replace the next normal ones; null leaves a request unanswered. */
    forcedResponses: [],
    ticketErrorsByToken: new Map(),
    receiptErrorsByToken: new Map(),
    areReceiptsReady: true,
    requests: [],
    expoMessages: [],
  });
  const state = createState();

  function acceptExpoMessages(messages) {
    const receivedAtMs = performance.now();
    const recentCount = state.expoMessages.filter(
      (message) => receivedAtMs - message.receivedAtMs < 1000,
    ).length;
    if (messages.length > EXPO_LIMITS.messagesPerRequest)
      return createExpoError(400, 'PUSH_TOO_MANY_NOTIFICATIONS');
    if (recentCount + messages.length > EXPO_LIMITS.messagesPerSecond)
      return createExpoError(429, 'TOO_MANY_REQUESTS');
    const data = messages.map((message) => {
      const isTooBig = Buffer.byteLength(JSON.stringify(message)) > EXPO_LIMITS.messageBytes;
      const error = isTooBig ? 'MessageTooBig' : state.ticketErrorsByToken.get(message.to);
      if (error) return createErrorTicket(error, message.to);
      const id = randomUUID();
      state.expoMessages.push({ ...message, id, receivedAtMs });
      return { status: 'ok', id };
    });
    return { status: 200, body: { data } };
  }

  function getExpoReceipts({ ids }) {
    if (ids.length > EXPO_LIMITS.receiptIds) return createExpoError(400, 'PUSH_TOO_MANY_RECEIPTS');
    const receipts = state.expoMessages
      .filter(({ id }) => state.areReceiptsReady && ids.includes(id))
      .map(({ id, to }) => {
        const error = state.receiptErrorsByToken.get(to);
        return [id, error ? createErrorTicket(error, to) : { status: 'ok' }];
      });
    return { status: 200, body: { data: Object.fromEntries(receipts) } };
  }

  function createResponse({ url, headers }, body) {
    if (state.forcedResponses.length > 0) return state.forcedResponses.shift();
    if (!url.startsWith('/--/api/v2/push/'))
      return { status: body.length > MAX_WEB_PUSH_BODY_BYTES ? 413 : 201 };
    const json = JSON.parse(headers['content-encoding'] === 'gzip' ? gunzipSync(body) : body);
    return url.endsWith('/send') ? acceptExpoMessages(json) : getExpoReceipts(json);
  }

  const httpServer = createServer(async (request, reply) => {
    const body = await buffer(request);
    const response = createResponse(request, body);
    state.requests.push({
      url: request.url,
      headers: request.headers,
      body,
      status: response?.status,
      receivedAtMs: performance.now(),
    });
    if (response) reply.writeHead(response.status, response.headers).end(JSON.stringify(response.body));
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  const { port } = httpServer.address();

  return Object.assign(state, {
    host: `127.0.0.1:${port}`,
    /** web-push always uses `https.request`; this agent connects it to the simulator without TLS. */
    webPushAgent: Object.assign(new Agent(), { createConnection: () => connect(port, '127.0.0.1') }),
    resetState: () => void Object.assign(state, createState()),
    close() {
      httpServer.closeAllConnections();
      httpServer.close();
    },
  });
}
