import { correctFileExtension } from '@lesson-tracker/domain/rules/files';
import type { StoredFile } from '@lesson-tracker/domain/schemas/files';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useApi } from '../../data/session-context';
import { useDependencies } from '../../dependencies';
import { Button, IconButton } from '../../ui/button';

interface OpenOriginalButtonProps {
  file: StoredFile;
  mode: 'icon' | 'text' | 'outlined';
}

export function OpenOriginalButton({
  file: { id, fileName, mimeType },
  mode,
}: OpenOriginalButtonProps): ReactNode {
  const api = useApi();
  const { fileOpener, toaster } = useDependencies();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      // A cached URL may have expired.
      const { url } = await api.getFile({ params: { id } });
      await fileOpener.openUrl({ url, fileName: correctFileExtension(fileName, mimeType), mimeType });
    },
    onError: () => toaster.showError('The file could not be opened. Try again.'),
  });
  const props = { icon: 'open-in-new', label: 'Open original', onPress: () => mutate() } as const;
  return mode === 'icon' ? (
    <IconButton {...props} disabled={isPending} />
  ) : (
    <Button {...props} mode={mode} isPending={isPending} />
  );
}
