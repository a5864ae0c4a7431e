import timers from 'node:timers';
import { runInThisContext } from 'node:vm';

import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

// Expo replaces fetch with a native module. The fixtures and the fake network use Node's.
globalThis.fetch = runInThisContext('fetch');

// A query's garbage collection timer outlives its screen, and would keep Jest's worker process from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => timers.setTimeout(callback, delayMs).unref(),
  clearTimeout: timers.clearTimeout,
  setInterval: timers.setInterval,
  clearInterval: timers.clearInterval,
});

configure({ asyncUtilTimeout: 40_000 });

// Responses and live events of the real server arrive outside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
