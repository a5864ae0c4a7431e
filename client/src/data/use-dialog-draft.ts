import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';

export interface DialogDraft {
  isOpen: boolean;
  /** Closing discards the text. */
  setIsOpen: (isOpen: boolean) => void;
  getText: () => string;
  saveText: (text: string) => void;
}

/**
 * Keeps the text of a dialog in memory under `key`, and reopens the dialog with it when its owner mounts again,
 * as it does when a rotation or resize switches the layout.
 */
export function useDialogDraft(key: string): DialogDraft {
  const queryClient = useQueryClient();
  const getText = (): string => queryClient.getQueryData<string>(['drafts', key]) ?? '';
  const saveText = useCallback(
    (text: string) => void queryClient.setQueryData(['drafts', key], text),
    [queryClient, key],
  );
  const [isOpen, setIsOpen] = useState(() => getText() !== '');
  return {
    isOpen,
    setIsOpen(isNowOpen) {
      if (!isNowOpen) saveText('');
      setIsOpen(isNowOpen);
    },
    getText,
    saveText,
  };
}
