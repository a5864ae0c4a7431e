import { DomainError } from '@lesson-tracker/domain/errors';

import { serveTasks } from '../../src/adapters/process-pool';

const retainedBuffers = [];
const blockThread = () => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);

serveTasks({
  getPid: () => process.pid,
  echoInput: (input) => input,
  refuseInput() {
    throw new DomainError('unreadable_file', { message: 'Refused.', details: { field: 'file' } });
  },
  killProcess: () => process.kill(process.pid, 'SIGKILL'),
  blockThread,
  retainMemory: (sizeBytes) => retainedBuffers.push(Buffer.alloc(sizeBytes, 1)),
  holdMemory: (sizeBytes) => [Buffer.alloc(sizeBytes, 1), blockThread()].length,
});
