import { createContext, type ReactNode, useContext, useEffect, useId, useState } from 'react';
import { Text } from 'react-native-paper';

import { Store, useStore } from '../data/store';
import { Button } from './button';
import { DialogFrame } from './dialog-frame';

interface Prompt {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

class PromptQueue {
  readonly prompts = new Store<(Prompt & { resolve: (isConfirmed: boolean) => void })[]>([]);
  readonly hostIds = new Store<string[]>([]);

  readonly confirmAction = (prompt: Prompt): Promise<boolean> =>
    new Promise((resolve) => this.prompts.setValue([...this.prompts.getValue(), { ...prompt, resolve }]));
}

const PromptContext = createContext(new PromptQueue());

/** Returns a function that asks the user a question and resolves to whether they confirmed. */
export function useConfirm(): (prompt: Prompt) => Promise<boolean> {
  return useContext(PromptContext).confirmAction;
}

/** The host that mounted last shows the prompt, since iOS presents a modal only from the topmost one. */
export function PromptHost(): ReactNode {
  const { prompts, hostIds } = useContext(PromptContext);
  const hostId = useId();
  const [prompt, ...laterPrompts] = useStore(prompts);
  const isTopmost = useStore(hostIds).at(-1) === hostId;

  useEffect(() => {
    hostIds.setValue([...hostIds.getValue(), hostId]);
    return () => hostIds.setValue(hostIds.getValue().filter((id) => id !== hostId));
  }, [hostIds, hostId]);

  if (prompt === undefined || !isTopmost) return null;
  const closePrompt = (isConfirmed: boolean): void => {
    prompts.setValue(laterPrompts);
    prompt.resolve(isConfirmed);
  };
  return (
    <DialogFrame
      title={prompt.title}
      maxWidth={400}
      onDismiss={() => closePrompt(false)}
      actions={
        <>
          <Button mode="text" label={prompt.cancelLabel ?? 'Cancel'} onPress={() => closePrompt(false)} />
          <Button
            mode="contained"
            label={prompt.confirmLabel}
            isDestructive={prompt.isDestructive}
            onPress={() => closePrompt(true)}
          />
        </>
      }
    >
      <Text variant="bodyLarge">{prompt.message}</Text>
    </DialogFrame>
  );
}

export function PromptProvider({ children }: { children: ReactNode }): ReactNode {
  const [queue] = useState(() => new PromptQueue());
  return (
    <PromptContext value={queue}>
      <PromptHost />
      {children}
    </PromptContext>
  );
}
