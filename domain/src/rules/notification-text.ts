import type {
  Notification,
  NotificationChange,
  NotificationDetails,
  NotificationType,
} from '../schemas/notifications';
import type { ToDoKind } from './to-do';

export interface NotificationText {
  title: string;
  body: string;
}

export type TimeFormatter = (timestamp: string) => string;

/** `#` in either form stands for the count. */
type Phrase = readonly [singular: string, plural?: string];

const TITLES: Record<NotificationType | NotificationChange, Phrase> = {
  plan_submitted: ['New plan to review'],
  query: ['Query about your plan'],
  approved: ['Your plan was approved'],
  reply: ['New reply to a query'],
  resource_requested: ['New resource request', 'New resource requests'],
  resource_updated: ['Your request was updated', 'Your requests were updated'],
  Acknowledged: ['Your request was acknowledged', 'Your requests were acknowledged'],
  Provisioned: ['Your request was provisioned', 'Your requests were provisioned'],
  Declined: ['Your request was declined', 'Your requests were declined'],
  evidence_received: ['New evidence to review'],
  evidence_more: ['More evidence is needed'],
  schedule_changed: ['Your schedule changed'],
  added: ['You have a new class', 'You have # new classes'],
  edited: ['Your class was changed', '# classes were changed'],
  cancelled: ['Your class was cancelled', '# classes were cancelled'],
  deleted: ['Your class was deleted', '# classes were deleted'],
  restored: ['Your class is back on', '# classes are back on'],
  substituted: ['Cover was arranged'],
  substitution_ended: ['Cover was removed'],
  removed: ['A class is no longer yours', '# classes are no longer yours'],
  timetable_changed: ['Your timetable changed'],
  class_not_taught: ['A class was not taught'],
  member_joined: ['A teacher joined'],
  admin_requested: ['Request to be an administrator'],
  admin_approved: ['You are now an administrator'],
  reminder: ['Reminder'],
};

/** The body of a notification that has no class, name or counts. */
const DEFAULT_BODIES: Partial<Record<NotificationType, string>> = {
  timetable_changed: 'Open your schedule to see your classes.',
  member_joined: 'Open Members to see who.',
  admin_requested: 'Open Members to approve or reject it.',
  admin_approved: 'You can review work and manage the school.',
  reminder: 'Please check your To do list and Overview.',
};

const TO_DO_PHRASES: Record<ToDoKind, Phrase> = {
  query: ['# query to answer', '# queries to answer'],
  plan: ['# plan to send', '# plans to send'],
  resources: ["# day's resources to confirm", "# days' resources to confirm"],
  evidence: ['# class needs evidence', '# classes need evidence'],
};

const DIGEST_PHRASES: Partial<Record<NotificationType, Phrase>> = {
  plan_submitted: ['# plan', '# plans'],
  reply: ['# reply', '# replies'],
  resource_requested: ['# resource request', '# resource requests'],
  evidence_received: ['# class with evidence', '# classes with evidence'],
  class_not_taught: ['# class not taught', '# classes not taught'],
  member_joined: ['# new teacher', '# new teachers'],
  admin_requested: ['# administrator request', '# administrator requests'],
};

function formatPhrase([singular, plural = singular]: Phrase, count: number): string {
  return (count === 1 ? singular : plural).replace('#', String(count));
}

function formatCounts(phrases: Record<string, Phrase>, counts: Record<string, number>): string {
  return Object.entries(phrases)
    .flatMap(([key, phrase]) => (counts[key] ? formatPhrase(phrase, counts[key]) : []))
    .join(', ');
}

function formatClasses(
  { subject, group, startAt, classCount = 1 }: NotificationDetails,
  formatTime: TimeFormatter,
): string | undefined {
  if (startAt === undefined) return undefined;
  const firstClass = [subject, group, formatTime(startAt)].filter(Boolean).join(' · ');
  if (classCount === 1) return firstClass;
  return `${firstClass} and ${formatPhrase(['# more class', '# more classes'], classCount - 1)}`;
}

/** Words a notification, for the list and for push. */
export function describeNotification(
  { type, details }: Pick<Notification, 'type' | 'details'>,
  formatTime: TimeFormatter,
): NotificationText {
  const { change, classCount = 1, personName, toDoCounts } = details;
  const title = formatPhrase(TITLES[change ?? type], classCount);
  if (toDoCounts) return { title, body: formatCounts(TO_DO_PHRASES, toDoCounts) };
  if (type === 'reminder' && personName)
    return { title, body: `${personName} asks you to check your To do list and Overview.` };
  return { title, body: formatClasses(details, formatTime) ?? personName ?? DEFAULT_BODIES[type] ?? '' };
}

/** Words an administrator's combined push message from the number of notifications of each type. */
export function describeDigest(countsByType: Record<string, number>): NotificationText {
  const totalCount = Object.values(countsByType).reduce((sum, count) => sum + count, 0);
  return { title: `${totalCount} new notifications`, body: formatCounts(DIGEST_PHRASES, countsByType) };
}
