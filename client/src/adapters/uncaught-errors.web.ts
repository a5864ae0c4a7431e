import type { Dependencies } from '../dependencies';

export const addUncaughtErrorListener: Dependencies['addUncaughtErrorListener'] = (listener) => {
  const controller = new AbortController();
  const { signal } = controller;
  window.addEventListener('error', (event) => void listener(event.error), { signal });
  window.addEventListener('unhandledrejection', (event) => void listener(event.reason), { signal });
  return () => controller.abort();
};
