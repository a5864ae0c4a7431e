import type { ClassSession } from '@lesson-tracker/domain/schemas/classes';
import { Temporal } from 'temporal-polyfill';

import type { FakeClock } from '../fakes/fake-clock';

type Action = () => Promise<unknown>;

/** Collects API calls with their local times, and runs them in time order with `clock` set to each time. */
export class Timeline {
  readonly now: Date;
  readonly today: Temporal.PlainDate;
  readonly yesterday: Temporal.PlainDate;
  private readonly actionsByTimeMs = new Map<number, Action[]>();

  constructor(
    private readonly clock: FakeClock,
    private readonly timeZone: string,
  ) {
    this.now = clock.getNow();
    this.today = this.getClassDate({ startAt: this.now.toISOString() });
    this.yesterday = this.today.subtract({ days: 1 });
  }

  getClassDate({ startAt }: Pick<ClassSession, 'startAt'>): Temporal.PlainDate {
    return Temporal.Instant.from(startAt).toZonedDateTimeISO(this.timeZone).toPlainDate();
  }

  /** `weekOffset` is 0 for the current week. */
  getMonday(weekOffset: number): Temporal.PlainDate {
    return this.today.add({ days: 1 - this.today.dayOfWeek + 7 * weekOffset });
  }

  getTime(date: Temporal.PlainDate, plainTime: string, minutes: number = 0): Date {
    return new Date(
      date.toZonedDateTime({ timeZone: this.timeZone, plainTime }).add({ minutes }).epochMilliseconds,
    );
  }

  /** Ignores an action whose `time` is in the future. Actions with the same `time` run concurrently. */
  addAction(time: Date, action: Action): void {
    if (time > this.now) return;
    this.actionsByTimeMs.set(time.getTime(), [...(this.actionsByTimeMs.get(time.getTime()) ?? []), action]);
  }

  async runActions(): Promise<void> {
    for (const [timeMs, actions] of [...this.actionsByTimeMs].sort(([first], [second]) => first - second)) {
      await this.clock.runAtTime(new Date(timeMs), () =>
        Promise.all(actions.map((runAction) => runAction())),
      );
    }
  }
}
