import { serveTasks } from '../adapters/process-pool';
import { fileConverter } from '../features/files/conversion/converter';

serveTasks(fileConverter);
