import { DomainError } from '@lesson-tracker/domain/errors';
import { authRoutes } from '@lesson-tracker/domain/routes/auth';
import { type Account, accountSchema } from '@lesson-tracker/domain/schemas/auth';
import { replaceEqualDeep } from '@tanstack/react-query';

import type { Dependencies } from '../dependencies';
import { ServerConnection } from './server-connection';
import { Store } from './store';

const ACCOUNT_KEY = 'account';

/** The signed-in account. It is stored, so that the app opens without a connection. */
export class Session {
  readonly connection: ServerConnection;
  /** Undefined until restored, and null while signed out. */
  readonly account = new Store<Account | null | undefined>(undefined);
  private refreshCount = 0;
  /** The response to a refresh up to this number is older than the current account or token, and is ignored. */
  private lastOutdatedRefresh = 0;

  constructor(
    private readonly dependencies: Dependencies,
    serverUrl: string,
  ) {
    this.connection = new ServerConnection(dependencies, serverUrl, ({ url }) => {
      if (this.account.getValue() && url !== authRoutes.getAccount.path) void this.refreshAccount();
    });
  }

  /** Returns the prefix of every key that the device stores for `userId` on this server. */
  getStoragePrefix(userId: string): string {
    return `${this.connection.serverUrl}|${userId}|`;
  }

  getCacheKey(userId: string): string {
    return `${this.getStoragePrefix(userId)}query-cache`;
  }

  async restoreAccount(): Promise<void> {
    const json = await this.dependencies.keyValueStore.getItem(ACCOUNT_KEY);
    this.account.setValue(accountSchema.safeParse(JSON.parse(json ?? 'null')).data ?? null);
    if (json !== null) await this.refreshAccount();
  }

  /** Starts using the token that signing in, or creating or joining a school, returned. */
  async applyToken(token: string): Promise<void> {
    await this.dependencies.tokenStore.setToken(token);
    this.lastOutdatedRefresh = this.refreshCount;
    await this.setAccount(await this.connection.api.getAccount());
  }

  /** Reloads the account. An ended session signs out but keeps unsent files; other failures change nothing. */
  async refreshAccount(): Promise<void> {
    const refreshNumber = ++this.refreshCount;
    const account = await this.connection.api
      .getAccount()
      .catch((error: unknown) => (error instanceof DomainError && error.status === 401 ? null : undefined));
    if (account === undefined || refreshNumber <= this.lastOutdatedRefresh) return;
    this.lastOutdatedRefresh = refreshNumber;
    await this.setAccount(account);
  }

  /** Signs out on this device and erases the account's local data, after the server has ended the session. */
  async eraseAccount(userId: string): Promise<void> {
    this.lastOutdatedRefresh = this.refreshCount;
    await this.dependencies.tokenStore.setToken(null);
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

  private async setAccount(account: Account | null): Promise<void> {
    const { keyValueStore } = this.dependencies;
    await (account
      ? keyValueStore.setItem(ACCOUNT_KEY, JSON.stringify(account))
      : keyValueStore.removeItem(ACCOUNT_KEY));
    const previousAccount = this.account.getValue();
    this.account.setValue(replaceEqualDeep(previousAccount, account));
    if (previousAccount && previousAccount.userId !== account?.userId)
      await keyValueStore.removeItem(this.getCacheKey(previousAccount.userId));
  }
}
