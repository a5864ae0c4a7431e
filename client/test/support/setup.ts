import { runInThisContext } from 'node:vm';

import { configure } from '@testing-library/react-native';

// Expo replaces fetch with a native module. The fixtures and the fake network use Node's.
globalThis.fetch = runInThisContext('fetch');

configure({ asyncUtilTimeout: 20_000 });

// Responses and live events of the real server arrive outside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
