import '@expo/metro-runtime';
import './configure-zod';

import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { ExpoRoot } from 'expo-router';
import { ctx } from 'expo-router/_ctx';
import Head from 'expo-router/head';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';

import { defineBackgroundUploads } from './adapters/background-uploads';
import { PlatformDateTimeInput } from './adapters/date-time-input';
import { fileOpener } from './adapters/file-opener';
import { filePicker } from './adapters/file-picker';
import { loadIconFont } from './adapters/icon-font';
import { images } from './adapters/images';
import { IsolatedHtmlView } from './adapters/isolated-html-view';
import { keyValueStore } from './adapters/key-value-store';
import { defaultServerUrl, network } from './adapters/network';
import { createPushReceiver } from './adapters/push-receiver';
import { putFile } from './adapters/put-file';
import { sharer } from './adapters/sharer';
import { toaster, ToastHost } from './adapters/toaster';
import { tokenStore } from './adapters/token-store';
import { addUncaughtErrorListener } from './adapters/uncaught-errors';
import { openUploadStorage } from './adapters/upload-storage';
import { type Dependencies, DependenciesContext } from './dependencies';
import { uploadInBackground } from './features/uploads/create-worker';

const dependencies: Dependencies = {
  defaultServerUrl,
  canChangeServer: Platform.OS !== 'web',
  allowsHttp: __DEV__,
  keyValueStore,
  tokenStore,
  network,
  toaster,
  filePicker,
  fileOpener,
  sharer,
  images,
  backgroundUploads: defineBackgroundUploads(() => uploadInBackground(dependencies)),
  pushReceiver: createPushReceiver(),
  openUploadStorage,
  putFile,
  openSettings: () => Linking.openSettings(),
  addUncaughtErrorListener,
  createUuid: randomUUID,
  PlatformDateTimeInput,
  IsolatedHtmlView,
};

function App(): ReactNode {
  return (
    <DependenciesContext value={dependencies}>
      <Head.Provider>
        <ExpoRoot context={ctx} />
      </Head.Provider>
      <ToastHost />
    </DependenciesContext>
  );
}

loadIconFont().catch(console.warn);
registerRootComponent(App);
