import { Blob } from 'node:buffer';
import { randomUUID } from 'node:crypto';

import { createElement } from 'react';
import { Text } from 'react-native';
import WebSocket from 'ws';

import { Store } from '../../src/data/store';
import { TextInput } from '../../src/ui/form/text-field';
import { createFakeUploadStorage, createPutFile } from './fake-upload-storage';

function createKeyValueStore() {
  const values = new Map();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}

function createTokenStore() {
  const { getItem, setItem } = createKeyValueStore();
  return { getToken: getItem, setToken: setItem };
}

/** Reaches the real server until `setConnected(false)`. */
function createNetwork() {
  const listeners = new Set();
  const network = {
    isConnected: true,
    fetch: (url, init) =>
      network.isConnected ? fetch(url, init) : Promise.reject(new TypeError('Network request failed')),
    // `ws` throws an error event that has no listener; the app handles the close event that follows.
    openSocket: (url, headers) => new WebSocket(url, { headers }).on('error', () => undefined),
    addConnectivityListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setConnected(isConnected) {
      network.isConnected = isConnected;
      for (const listener of listeners) listener(isConnected);
    },
  };
  return network;
}

/** Creates a picker's result, as in `device.filePicker.pickDocuments.mockResolvedValueOnce([file])`. */
export function createPickedFile(fileName, bytes, mimeType = '') {
  return { fileName, mimeType, content: new Blob([bytes]) };
}

function createFilePicker() {
  const createCancelledPicker = () => jest.fn().mockResolvedValue([]);
  return {
    pickDocuments: createCancelledPicker(),
    pickPhotos: createCancelledPicker(),
    takePhoto: createCancelledPicker(),
    getPendingPhotos: createCancelledPicker(),
    readBase64: async ({ content }) => Buffer.from(await content.arrayBuffer()).toString('base64'),
  };
}

/** The user answers the system prompt with `promptAnswer`. */
function createPushReceiver() {
  const receiver = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    target: { service: 'expo', token: `ExponentPushToken[${randomUUID()}]` },
    tapData: new Store(null),
    async getState({ isExpoEnabled }) {
      const permission = isExpoEnabled ? receiver.permission : 'unsupported';
      return { permission, target: permission === 'granted' ? receiver.target : undefined };
    },
    requestPermission: jest.fn(async () => void (receiver.permission = receiver.promptAnswer)),
    clearAlerts: jest.fn().mockResolvedValue(),
  };
  return receiver;
}

/** Creates the app's dependencies. Rendering again with the same device simulates a restart. */
export function createFakeDevice(server) {
  const network = createNetwork();
  const uploadStorages = new Map();
  return {
    defaultServerUrl: server.url,
    canChangeServer: true,
    allowsHttp: true,
    keyValueStore: createKeyValueStore(),
    tokenStore: createTokenStore(),
    network,
    toaster: { showSuccess: jest.fn(), showError: jest.fn() },
    filePicker: createFilePicker(),
    fileOpener: { openUrl: jest.fn().mockResolvedValue(), saveCopy: jest.fn().mockResolvedValue() },
    sharer: {
      canShare: true,
      shareText: jest.fn().mockResolvedValue(),
      copyText: jest.fn().mockResolvedValue(),
    },
    images: {
      compressImage: async (file) => file,
      createImageUri: () => 'file:///photo.jpg',
      releaseImageUri: jest.fn(),
    },
    backgroundUploads: { setEnabled: jest.fn().mockResolvedValue() },
    pushReceiver: createPushReceiver(),
    uploadStorages,
    openUploadStorage(accountKey) {
      if (!uploadStorages.has(accountKey)) uploadStorages.set(accountKey, createFakeUploadStorage());
      return uploadStorages.get(accountKey);
    },
    putFile: jest.fn(createPutFile((url, init) => network.fetch(url, init))),
    openSettings: jest.fn().mockResolvedValue(),
    addUncaughtErrorListener: () => () => undefined,
    createUuid: randomUUID,
    IsolatedHtmlView: ({ title, html }) => createElement(Text, { 'aria-label': title }, html),
    PlatformDateTimeInput: ({ mode, onChange, ...props }) =>
      createElement(TextInput, { ...props, onChangeText: onChange }),
  };
}
