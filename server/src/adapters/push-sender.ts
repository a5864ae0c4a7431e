import { Expo } from 'expo-server-sdk';

import type { Config } from '../config';
import type { PushSender } from '../dependencies';

export function createPushSender({ expoPush }: Config): PushSender {
  return {
    async sendMessages(messages) {
      if (expoPush === null) return;
      const expoMessages = messages.flatMap(({ to, ...content }) =>
        to.service === 'expo' ? { ...content, to: to.token } : [],
      );
      await new Expo(expoPush).sendPushNotificationsAsync(expoMessages);
    },
  };
}
