import { sql } from 'kysely';

import type { Context } from '../../context';
import type { PushReport } from '../../dependencies';

// Expo's documentation advises this delay, and Expo deletes a receipt after this lifetime.
const RECEIPT_DELAY_MS = 15 * 60_000;
const RECEIPT_LIFETIME_MS = 24 * 3_600_000;

/** Logs the report's failures, deletes the subscriptions that have ended and stores its tickets. */
export async function applyPushReport(
  { database, services, now }: Context,
  { failures, endedAddresses, pendingTickets }: PushReport,
): Promise<void> {
  for (const failure of new Set(failures)) services.logger.warn(`Push delivery failed: ${failure}`);
  if (endedAddresses.length > 0)
    await sql`delete from push_subscriptions where address = any(${endedAddresses})`.execute(database);
  if (pendingTickets.length > 0) {
    await sql`
      insert into push_tickets (id, address, created_at)
      select id, address, ${now}
      from json_to_recordset(${JSON.stringify(pendingTickets)}) as ticket(id text, address text)
      on conflict do nothing`.execute(database);
  }
}

/** Reads the receipts that are due. A ticket without a receipt stays for the next run. */
export async function checkPushReceipts(context: Context): Promise<void> {
  const { database, services, now } = context;
  const getEarlierTime = (durationMs: number): string => new Date(now.getTime() - durationMs).toISOString();
  await database
    .deleteFrom('pushTickets')
    .where('createdAt', '<=', getEarlierTime(RECEIPT_LIFETIME_MS))
    .execute();
  const tickets = await database
    .selectFrom('pushTickets')
    .select(['id', 'address'])
    .where('createdAt', '<=', getEarlierTime(RECEIPT_DELAY_MS))
    .execute();
  if (tickets.length === 0) return;
  const report = await services.pushSender.checkReceipts(tickets);
  await applyPushReport(context, { ...report, pendingTickets: [] });
  await sql`
    delete from push_tickets
    where id in (
      select unnest(${tickets.map(({ id }) => id)}::text[])
      except select unnest(${report.pendingTickets.map(({ id }) => id)}::text[]))`.execute(database);
}
