import type { Dependencies } from '../dependencies';

export const addUncaughtErrorListener: Dependencies['addUncaughtErrorListener'] = (listener) => {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  // The default handler ends the process after a fatal error, so it runs after the listener.
  ErrorUtils.setGlobalHandler(
    (error, isFatal) => void listener(error).finally(() => defaultHandler(error, isFatal)),
  );
  return () => ErrorUtils.setGlobalHandler(defaultHandler);
};
