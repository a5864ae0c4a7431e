import { type DBSchema, openDB } from 'idb';

import type { KeyValueStore } from '../dependencies';

interface KeyValueSchema extends DBSchema {
  values: { key: string; value: string };
}

const database = openDB<KeyValueSchema>('lesson-tracker', 1, {
  upgrade: (newDatabase) => newDatabase.createObjectStore('values'),
});

export const keyValueStore: KeyValueStore = {
  getItem: async (key) => (await (await database).get('values', key)) ?? null,
  setItem: async (key, value) => void (await (await database).put('values', value, key)),
  removeItem: async (key) => (await database).delete('values', key),
  getAllKeys: async () => (await database).getAllKeys('values'),
};
