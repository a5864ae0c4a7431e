import type { Job } from '../../job';
import { sendDailyReminders } from './daily-reminders';
import { sendDigests } from './digest';
import { checkPushReceipts } from './push-reports';
import { deleteOldNotifications } from './records';

export const notificationJobs: Job[] = [
  // Every time zone's offset is a multiple of 15 minutes.
  { name: 'send_daily_reminders', schedule: '*/15 * * * *', runJob: sendDailyReminders },
  { name: 'send_push_digests', schedule: '*/30 * * * *', runJob: sendDigests },
  { name: 'check_push_receipts', schedule: '7,22,37,52 * * * *', runJob: checkPushReceipts },
  { name: 'delete_old_notifications', schedule: '43 2 * * *', runJob: deleteOldNotifications },
];
