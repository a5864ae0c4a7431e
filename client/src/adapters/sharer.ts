import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import type { Sharer } from '../dependencies';

export const sharer: Sharer = {
  canShare: true,
  shareText: async (message) => void (await Share.share({ message })),
  copyText: async (text) => void (await setStringAsync(text)),
};
