import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { ExpoRoot } from 'expo-router';
import { ctx } from 'expo-router/_ctx';
import type { ReactNode } from 'react';

import { PlatformDateTimeInput } from './adapters/date-time-input';
import { fileOpener } from './adapters/file-opener';
import { filePicker } from './adapters/file-picker';
import { loadIconFont } from './adapters/icon-font';
import { keyValueStore } from './adapters/key-value-store';
import { defaultServerUrl, network } from './adapters/network';
import { sharer } from './adapters/sharer';
import { toaster, ToastHost } from './adapters/toaster';
import { tokenStore } from './adapters/token-store';
import { type Dependencies, DependenciesContext } from './dependencies';

const dependencies: Dependencies = {
  defaultServerUrl,
  keyValueStore,
  tokenStore,
  network,
  toaster,
  filePicker,
  fileOpener,
  sharer,
  createUuid: randomUUID,
  PlatformDateTimeInput,
};

function App(): ReactNode {
  return (
    <DependenciesContext value={dependencies}>
      <ExpoRoot context={ctx} />
      <ToastHost />
    </DependenciesContext>
  );
}

loadIconFont().catch(console.warn);
registerRootComponent(App);
