import type { QueueCoordinator, QueueMessage } from './ports';

/** Creates a coordinator for queues that run in one JavaScript runtime. */
export function createLocalCoordinator(): QueueCoordinator {
  const lastTasksByLockName = new Map<string, Promise<unknown>>();
  const listeners = new Set<(message: QueueMessage) => void>();
  return {
    runExclusive(lockName, task) {
      const result = (lastTasksByLockName.get(lockName) ?? Promise.resolve()).then(task, task);
      lastTasksByLockName.set(lockName, result);
      return result;
    },
    postMessage: (message) => listeners.forEach((listener) => listener(message)),
    addMessageListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
