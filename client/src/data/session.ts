import { DomainError } from '@lesson-tracker/domain/errors';
import { authRoutes } from '@lesson-tracker/domain/routes/auth';
import { type Account, accountSchema } from '@lesson-tracker/domain/schemas/auth';
import { replaceEqualDeep } from '@tanstack/react-query';
import * as z from 'zod';

import type { Dependencies } from '../dependencies';
import { attachEntityTag, fetchUnlessCached, getEntityTag } from './entity-tags';
import { ServerConnection } from './server-connection';
import { Store } from './store';

const storedAccountSchema = accountSchema
  .extend({ entityTag: z.string().optional() })
  .transform(({ entityTag, ...account }) => attachEntityTag(account, entityTag));

/** The signed-in account. It is stored with the clock offset, so that the app opens without a connection. */
export class Session {
  readonly connection: ServerConnection;
  /** Undefined until restored, and null while signed out. */
  readonly account = new Store<Account | null | undefined>(undefined);
  private readonly accountKey: string;
  private readonly clockOffsetKey: string;
  private refreshCount = 0;
  /** The response to a refresh up to this number is older than the current account or token, and is ignored. */
  private lastOutdatedRefresh = 0;

  constructor(
    private readonly dependencies: Dependencies,
    serverUrl: string,
  ) {
    this.accountKey = `${serverUrl}|account`;
    this.clockOffsetKey = `${serverUrl}|clock-offset`;
    this.connection = new ServerConnection(dependencies, serverUrl, ({ url }) => {
      if (this.account.getValue() && url !== authRoutes.getAccount.path) void this.refreshAccount();
    });
    this.connection.clockOffsetMs.subscribe(() => this.account.getValue() && void this.saveClockOffset());
  }

  /** Returns the prefix of every key that the device stores for `userId` on this server. */
  getStoragePrefix(userId: string): string {
    return `${this.connection.serverUrl}|${userId}|`;
  }

  getCacheKey(userId: string): string {
    return `${this.getStoragePrefix(userId)}query-cache`;
  }

  /** Becomes false as soon as any browser tab signs out, before this session learns of it. */
  async hasStoredAccount(): Promise<boolean> {
    return (await this.dependencies.keyValueStore.getItem(this.accountKey)) !== null;
  }

  async restoreAccount(): Promise<void> {
    const { keyValueStore } = this.dependencies;
    const [json, clockOffsetText] = await Promise.all([
      keyValueStore.getItem(this.accountKey),
      keyValueStore.getItem(this.clockOffsetKey),
    ]);
    if (clockOffsetText !== null) this.connection.clockOffsetMs.setValue(Number(clockOffsetText));
    this.account.setValue(storedAccountSchema.safeParse(JSON.parse(json ?? 'null')).data ?? null);
    if (json !== null) await this.refreshAccount();
  }

  /** Starts using the token that signing in, or creating or joining a school, returned. */
  async applyToken(token: string): Promise<void> {
    await this.dependencies.tokenStore.setToken(this.connection.serverUrl, token);
    this.lastOutdatedRefresh = this.refreshCount;
    await this.setAccount(await this.fetchAccount());
  }

  /** Reloads the account. An ended session signs out but keeps unsent files; other failures change nothing. */
  async refreshAccount(): Promise<void> {
    const refreshNumber = ++this.refreshCount;
    const account = await this.fetchAccount().catch((error: unknown) =>
      error instanceof DomainError && error.status === 401 ? null : undefined,
    );
    if (account === undefined || refreshNumber <= this.lastOutdatedRefresh) return;
    this.lastOutdatedRefresh = refreshNumber;
    await this.setAccount(account);
  }

  /** Signs out on this device and erases the account's local data, after the server has ended the session. */
  async eraseAccount(userId: string): Promise<void> {
    this.lastOutdatedRefresh = this.refreshCount;
    await this.dependencies.tokenStore.setToken(this.connection.serverUrl, null);
    await this.setAccount(null);
    await this.eraseLocalData(userId);
  }

  async eraseLocalData(userId: string): Promise<void> {
    const { keyValueStore } = this.dependencies;
    const accountKeys = (await keyValueStore.getAllKeys()).filter((key) =>
      key.startsWith(this.getStoragePrefix(userId)),
    );
    await Promise.all(accountKeys.map((key) => keyValueStore.removeItem(key)));
  }

  private fetchAccount(): Promise<Account> {
    return fetchUnlessCached(this.account.getValue() ?? undefined, (options) =>
      this.connection.api.getAccount({}, options),
    );
  }

  /** Stores the offset while an account is signed in. A failure is ignored, since each response has the time. */
  private async saveClockOffset(): Promise<void> {
    const { keyValueStore } = this.dependencies;
    const write = this.account.getValue()
      ? keyValueStore.setItem(this.clockOffsetKey, String(this.connection.clockOffsetMs.getValue()))
      : keyValueStore.removeItem(this.clockOffsetKey);
    await write.catch(() => undefined);
  }

  private async setAccount(account: Account | null): Promise<void> {
    const { keyValueStore } = this.dependencies;
    await (account
      ? keyValueStore.setItem(
          this.accountKey,
          JSON.stringify({ ...account, entityTag: getEntityTag(account) }),
        )
      : keyValueStore.removeItem(this.accountKey));
    const previousAccount = this.account.getValue();
    this.account.setValue(attachEntityTag(replaceEqualDeep(previousAccount, account), getEntityTag(account)));
    if (previousAccount && previousAccount.userId !== account?.userId)
      await keyValueStore.removeItem(this.getCacheKey(previousAccount.userId));
    await this.saveClockOffset();
  }
}
