/** On a phone, the back button reaches `onRequestClose` of a modal and `usePreventRemove` by itself. */
export function useBrowserBack(_isEnabled: boolean, _onBack: () => void): void {}

/** A phone app has no page to unload. */
export function useUnloadWarning(_isEnabled: boolean): void {}
