/** Android and iOS restore the focus after a modal by themselves. */
export function useFocusRestoration(): void {}
