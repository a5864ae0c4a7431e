import type { Clock } from '../dependencies';

export const systemClock: Clock = { getNow: () => new Date() };
