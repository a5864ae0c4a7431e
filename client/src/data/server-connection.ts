import { ERRORS } from '@lesson-tracker/domain/errors';
import {
  type ApiClient,
  type ApiRequest,
  type ApiResponse,
  createApiClient,
} from '@lesson-tracker/domain/routes/api-client';
import { SERVER_TIME_HEADER } from '@lesson-tracker/domain/routes/headers';

import type { Dependencies } from '../dependencies';
import { NetworkError, NotModifiedError } from './errors';
import { Store } from './store';

const WRITE_TIMEOUT_MS = 15_000;
const READ_TIMEOUT_MS = 30_000;
// A smaller difference is network latency.
const CLOCK_TOLERANCE_MS = 2000;

export interface RequestOptions {
  signal?: AbortSignal;
  idempotencyKey?: string;
  timeoutMs?: number;
  /** Sent as If-None-Match; a match rejects with `NotModifiedError`. */
  cachedEntityTag?: string;
  onEntityTag?: (entityTag: string | undefined) => void;
}

export type Api = ApiClient<RequestOptions>;

/** Sends the app's requests to one server, and tracks what the responses reveal about it. */
export class ServerConnection {
  readonly api: Api = createApiClient((request, options) => this.sendRequest(request, options));
  /** False while the server cannot be reached, whatever network the device has. */
  readonly isOnline = new Store(true);
  /** True while the server refuses this build as too old. */
  readonly isAppOutdated = new Store(false);
  /** The server's time minus the device's. */
  readonly clockOffsetMs = new Store(0);
  private failureCount = 0;

  constructor(
    private readonly dependencies: Pick<Dependencies, 'network' | 'tokenStore'>,
    readonly serverUrl: string,
    private readonly handleUnauthorized: (request: ApiRequest) => void,
  ) {}

  getNow(): Date {
    return new Date(Date.now() + this.clockOffsetMs.getValue());
  }

  async getAuthHeaders(): Promise<Record<string, string>> {
    const token = await this.dependencies.tokenStore.getToken(this.serverUrl);
    return token === null ? {} : { authorization: `Bearer ${token}` };
  }

  private async sendRequest(request: ApiRequest, options: RequestOptions = {}): Promise<ApiResponse> {
    const initialFailureCount = this.failureCount;
    const { response, isJson, content } = await this.fetchContent(request, options);
    const serverTime = response.headers.get(SERVER_TIME_HEADER);
    // Any other response comes from a captive portal, or from a proxy whose server is down.
    const isFromServer = serverTime !== null || (isJson && !response.ok) || response.status === 413;
    if (!isFromServer) {
      this.recordFailure();
      throw new NetworkError(false);
    }
    // Each reconnection refetches every query, so a request that overlapped a failing one would cause a tight loop.
    if (this.failureCount === initialFailureCount) this.isOnline.setValue(true);
    if (serverTime !== null) this.correctClock(Number(serverTime) - Date.now());
    this.isAppOutdated.setValue(response.status === ERRORS.app_outdated.status);
    if (response.status === 401) this.handleUnauthorized(request);
    if (response.status === 304) throw new NotModifiedError();
    options.onEntityTag?.(response.headers.get('etag') ?? undefined);
    return { status: response.status, body: content };
  }

  private async fetchContent(
    { method, url, body }: ApiRequest,
    { signal, idempotencyKey, timeoutMs, cachedEntityTag }: RequestOptions,
  ): Promise<{ response: Response; isJson: boolean; content: unknown }> {
    const headers = await this.getAuthHeaders();
    if (body !== undefined) headers['content-type'] = 'application/json';
    if (idempotencyKey !== undefined) headers['idempotency-key'] = idempotencyKey;
    if (cachedEntityTag !== undefined) headers['if-none-match'] = cachedEntityTag;
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timer = setTimeout(
      abortRequest,
      timeoutMs ?? (method === 'GET' ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS),
    );
    if (signal?.aborted) abortRequest();
    signal?.addEventListener('abort', abortRequest);
    try {
      const init = { method, headers, body: JSON.stringify(body), signal: controller.signal };
      const response = await this.dependencies.network.fetch(this.serverUrl + url, init);
      const isJson = response.headers.get('content-type')?.startsWith('application/json') ?? false;
      const text = await response.text();
      // On Android, a lost connection truncates `text` without an error, so a parse failure is a network failure.
      return { response, isJson, content: isJson && response.status !== 304 ? JSON.parse(text) : text };
    } catch (cause) {
      if (!signal?.aborted) this.recordFailure();
      throw new NetworkError(controller.signal.aborted, { cause });
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }
  }

  private recordFailure(): void {
    this.failureCount++;
    this.isOnline.setValue(false);
  }

  private correctClock(offsetMs: number): void {
    if (Math.abs(offsetMs - this.clockOffsetMs.getValue()) > CLOCK_TOLERANCE_MS)
      this.clockOffsetMs.setValue(offsetMs);
  }
}
