import { DomainError } from '@lesson-tracker/domain/errors';
import type { AccessLevel } from '@lesson-tracker/domain/routes/route';
import DataLoader from 'dataloader';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';

import type { MemberActor, Services, UserActor } from '../context';
import { compileQueryOnce } from '../database/compiled-query';
import { readSessionCookie } from './session-cookie';
import { verifySessionToken } from './session-token';

export const SESSION_IDLE_TIMEOUT_MS = 90 * 24 * 3_600_000;
const SESSION_RENEWAL_INTERVAL_MS = 3_600_000;
const MAX_CACHED_TOKEN_COUNT = 10_000;

export interface Authenticator {
  /** Returns the request's user, or throws 401. */
  authenticateRequest(request: FastifyRequest): Promise<UserActor>;
  /** Returns the session's user as the database has it now, or null if the session has ended. */
  loadActor(sessionId: string): Promise<UserActor | null>;
}

// The limit keeps this one index lookup per id; for hundreds of members, a plain join scans both tables.
const loadSessionRows = compileQueryOnce((database, { sessionIds }: { sessionIds: readonly string[] }) =>
  database
    .selectFrom(sql<{ id: string }>`(select unnest((select ${sessionIds}::uuid[])) as id)`.as('requested'))
    .crossJoinLateral((builder) =>
      builder
        .selectFrom('authSessions')
        .leftJoin('members', 'members.userId', 'authSessions.userId')
        .select(['authSessions.id', 'authSessions.userId', 'lastUsedAt', 'schoolId', 'staffId', 'role'])
        .whereRef('authSessions.id', '=', 'requested.id')
        .limit(sql.lit(1))
        .as('session'),
    )
    .selectAll('session'),
);

async function loadActors(
  { database, clock }: Services,
  sessionIds: readonly string[],
): Promise<(UserActor | null)[]> {
  const now = clock.getNow();
  const rows = await loadSessionRows(database, { sessionIds });
  const actorsBySessionId = new Map<string, UserActor>();
  for (const { id: sessionId, userId, lastUsedAt, schoolId, staffId, role } of rows) {
    const idleMs = now.getTime() - Date.parse(lastUsedAt);
    if (idleMs >= SESSION_IDLE_TIMEOUT_MS) continue;
    if (idleMs >= SESSION_RENEWAL_INTERVAL_MS) {
      await database
        .updateTable('authSessions')
        .set({ lastUsedAt: now.toISOString() })
        .where('id', '=', sessionId)
        .execute();
    }
    const membership = schoolId && staffId && role ? { schoolId, staffId, role } : null;
    actorsBySessionId.set(sessionId, { userId, sessionId, membership });
  }
  return sessionIds.map((sessionId) => actorsBySessionId.get(sessionId) ?? null);
}

export function createAuthenticator(services: Services): Authenticator {
  const { publicUrl, signingSecret } = services.config;
  // Only signature checks are cached. Session and member rows are read for every request; requests
  // that arrive in the same event loop iteration share one query.
  const sessionIdsByToken = new LRUCache<string, string>({
    max: MAX_CACHED_TOKEN_COUNT,
    fetchMethod: (token) => verifySessionToken(signingSecret, token),
  });
  const actorLoader = new DataLoader((sessionIds: readonly string[]) => loadActors(services, sessionIds), {
    cache: false,
    batchScheduleFn: (dispatch) => setImmediate(dispatch),
  });

  return {
    async authenticateRequest(request) {
      const token =
        request.headers.authorization?.replace(/^Bearer +/i, '') ?? readSessionCookie(request, publicUrl);
      const sessionId = token && (await sessionIdsByToken.fetch(token));
      const actor = sessionId && (await actorLoader.load(sessionId));
      if (!actor) throw new DomainError('unauthenticated');
      return actor;
    },
    loadActor: (sessionId) => actorLoader.load(sessionId),
  };
}

export function requireAccessLevel(
  actor: UserActor,
  access: Exclude<AccessLevel, 'public'>,
): UserActor | MemberActor {
  if (access === 'user') return actor;
  const role = actor.membership?.role;
  if (role !== 'admin' && !(role === 'teacher' && access === 'member')) throw new DomainError('forbidden');
  return { ...actor, ...actor.membership };
}
