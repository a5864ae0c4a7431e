import { DomainError } from '@lesson-tracker/domain/errors';
import type { PushTarget } from '@lesson-tracker/domain/schemas/notifications';
import { sql } from 'kysely';

import type { Config } from '../../config';
import { type Context, runTransaction, type UserActor } from '../../context';

/**
 * The push services of Chrome, Firefox, Safari and Edge. The client supplies the endpoint, so any other
 * host would let it direct the server's requests.
 */
const WEB_PUSH_ENDPOINT_PATTERN =
  /^https:\/\/(fcm\.googleapis\.com|([a-z\d-]+\.)+(push\.services\.mozilla|push\.apple|notify\.windows)\.com)\//;

export function isServiceConfigured(config: Config, { service }: PushTarget): boolean {
  return (service === 'expo' ? config.expoPush : config.webPush) !== null;
}

function requireUsableTarget(config: Config, target: PushTarget): void {
  if (target.service === 'web' && !WEB_PUSH_ENDPOINT_PATTERN.test(target.endpoint))
    throw new DomainError('invalid_input', { message: 'endpoint is not at a supported push service.' });
  if (!isServiceConfigured(config, target))
    throw new DomainError('conflict', { message: 'This server does not use that push service.' });
}

/** Makes `target` the only subscription of the actor's session, and that session its only holder. */
export async function saveSubscription(context: Context<UserActor>, target: PushTarget): Promise<void> {
  const { sessionId, membership } = context.actor;
  if (membership === null) throw new DomainError('forbidden');
  requireUsableTarget(context.services.config, target);
  const address = target.service === 'expo' ? target.token : target.endpoint;
  await runTransaction(context, async ({ database }) => {
    // ON CONFLICT handles only one of the two unique columns, so registrations are serialized.
    await sql`select pg_advisory_xact_lock(hashtext('push_subscriptions'))`.execute(database);
    await database
      .deleteFrom('pushSubscriptions')
      .where('address', '=', address)
      .where('sessionId', '<>', sessionId)
      .execute();
    // A locked session or member row is being deleted; waiting for it could deadlock.
    await sql`
      insert into push_subscriptions (session_id, user_id, address, target)
      select id, user_id, ${address}, ${JSON.stringify(target)}
      from auth_sessions join members using (user_id)
      where id = ${sessionId}
      for key share skip locked
      on conflict (session_id) do update set address = excluded.address, target = excluded.target`.execute(
      database,
    );
  });
}

export async function deleteSubscription({ database, actor }: Context<UserActor>): Promise<void> {
  await database.deleteFrom('pushSubscriptions').where('sessionId', '=', actor.sessionId).execute();
}
