import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '../dependencies';

export const keyValueStore: KeyValueStore = AsyncStorage;
