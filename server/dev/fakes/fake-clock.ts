import type { Clock } from '../../src/dependencies';

/** A clock that follows the system's until `setTime` fixes it. */
export class FakeClock implements Clock {
  private fixedTimeMs: number | null = null;

  getNow(): Date {
    return new Date(this.fixedTimeMs ?? Date.now());
  }

  setTime(time: Date | string): void {
    this.fixedTimeMs = new Date(time).getTime();
  }

  advanceTime(durationMs: number): void {
    this.fixedTimeMs = this.getNow().getTime() + durationMs;
  }

  /** Fixes the clock at `time` until `action` settles, then restores its previous state. */
  async runAtTime<Result>(time: Date, action: () => Promise<Result>): Promise<Result> {
    const previousTimeMs = this.fixedTimeMs;
    this.setTime(time);
    try {
      return await action();
    } finally {
      this.fixedTimeMs = previousTimeMs;
    }
  }

  useSystemTime(): void {
    this.fixedTimeMs = null;
  }
}
