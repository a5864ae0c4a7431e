import { useMemo } from 'react';

import { useAccount, useSession } from '../../data/session-context';
import { type DraftTarget, draftTargetSchema } from '../../data/upload-queue/upload-entry';
import { type PickedFile, useDependencies } from '../../dependencies';

interface PendingPhotos {
  /** Records the draft for which the camera or gallery is being opened. */
  saveTarget: (target: DraftTarget) => void;
  recoverPhotos: () => Promise<{ target: DraftTarget; photos: PickedFile[] } | null>;
}

/** Android can end the app while the camera is open, and then delivers the photo at the next launch. */
export function usePendingPhotos(): PendingPhotos {
  const { keyValueStore, filePicker } = useDependencies();
  const storageKey = `${useSession().getStoragePrefix(useAccount().userId)}picker-target`;
  return useMemo(
    () => ({
      saveTarget: (target) =>
        void keyValueStore
          .setItem(storageKey, JSON.stringify(draftTargetSchema.parse(target)))
          .catch(console.warn),
      async recoverPhotos() {
        const target = draftTargetSchema.safeParse(
          JSON.parse((await keyValueStore.getItem(storageKey)) ?? 'null'),
        ).data;
        const photos = target ? await filePicker.getPendingPhotos() : [];
        return target && photos.length > 0 ? { target, photos } : null;
      },
    }),
    [keyValueStore, filePicker, storageKey],
  );
}
