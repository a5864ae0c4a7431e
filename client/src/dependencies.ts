import { type ComponentType, createContext, useContext } from 'react';

import type { DateTimeInputProps } from './ui/form/date-time-value';

/** Persistent storage for small JSON documents. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Holds the bearer token. A browser stores none, since its token is an HttpOnly cookie. */
export interface TokenStore {
  getToken(): Promise<string | null>;
  setToken(token: string | null): Promise<void>;
}

export interface Network {
  fetch(url: string, init: RequestInit): Promise<Response>;
  openSocket(url: string, headers: Record<string, string>): WebSocket;
  /** Reports whether the device has a network, which need not reach the server. Returns an unsubscribe function. */
  addConnectivityListener(listener: (isConnected: boolean) => void): () => void;
}

export interface Toaster {
  showSuccess(message: string): void;
  showError(message: string): void;
}

/** The device's capabilities. `main.tsx` passes the real ones, and a test passes fakes. */
export interface Dependencies {
  defaultServerUrl: string;
  keyValueStore: KeyValueStore;
  tokenStore: TokenStore;
  network: Network;
  toaster: Toaster;
  createUuid: () => string;
  PlatformDateTimeInput: ComponentType<DateTimeInputProps>;
}

export const DependenciesContext = createContext<Dependencies | null>(null);

export function useDependencies(): Dependencies {
  const dependencies = useContext(DependenciesContext);
  if (dependencies === null) throw new Error('useDependencies was called outside DependenciesContext');
  return dependencies;
}
