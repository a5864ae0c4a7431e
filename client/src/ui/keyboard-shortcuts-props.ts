export interface KeyboardShortcutsProps {
  /** `key` is a capital letter. A shortcut without `onPress` is inactive and not listed. */
  shortcuts: { key: string; label: string; onPress: (() => void) | undefined }[];
}
