import { DomainError } from '@lesson-tracker/domain/errors';
import { canApplyPlanAction } from '@lesson-tracker/domain/rules/plans';
import { sql } from 'kysely';

import { lockPermittedClasses, requireClassPermission } from '../../access';
import type { MemberContext } from '../../context';
import { publishClassChanges } from '../../events';
import { notifyAboutClasses } from '../notifications/notify';

const RECENT_QUERY_COUNT = 5;
const SCANNED_QUERY_COUNT = 500;

interface QueriedVersion {
  classId: string;
  planVersionId: string;
  version: number;
  authorId: string;
  isAuthorAdmin: boolean;
}

/** Lists the versions that one review queried together with the latest version of `classId`. */
async function listQueriedVersions({ database }: MemberContext, classId: string): Promise<QueriedVersion[]> {
  const { rows } = await sql<QueriedVersion>`
    with queried as not materialized (
      select message.class_id, plan_version_id, version, document_id, author_id, text, message.created_at
      from plan_versions
      join feedback_messages message on message.class_id = plan_versions.class_id
        and plan_version_id = plan_versions.id and kind = 'query')
    select sibling.class_id, sibling.plan_version_id, sibling.version, author_id,
      exists (select from members where staff_id = author_id and role = 'admin') as is_author_admin
    from queried origin
    join queried sibling using (document_id, author_id, text, created_at)
    join class_sessions class on class.id = origin.class_id and latest_plan_version = origin.version
    where class.id = ${classId}`.execute(database);
  return rows;
}

/** Adds the reply to `classId` and to the actor's other classes in which the same query is open. */
export async function replyToQuery(context: MemberContext, classId: string, text: string): Promise<void> {
  const { database, actor, now } = context;
  const versions = await listQueriedVersions(context, classId);
  const classIds = [classId, ...versions.map((version) => version.classId)];
  const lockedClasses = await lockPermittedClasses(context, classIds, 'plan');
  const requestedClass = lockedClasses.find(({ id }) => id === classId);
  if (requireClassPermission(actor, requestedClass, 'plan').cancelled)
    throw new DomainError('class_cancelled');

  const classes = lockedClasses.flatMap((row) => {
    const version = versions.find(
      (entry) => entry.classId === row.id && entry.version === row.latestPlanVersion,
    );
    return version && canApplyPlanAction(row, 'reply') ? { ...row, ...version } : [];
  });
  const query = classes.find(({ id }) => id === classId);
  if (query === undefined) throw new DomainError('no_open_query');

  const reply = {
    schoolId: actor.schoolId,
    authorId: actor.staffId,
    kind: 'reply',
    text,
    createdAt: now.toISOString(),
  } as const;
  await database
    .insertInto('feedbackMessages')
    .values(classes.map(({ id, planVersionId }) => ({ ...reply, classId: id, planVersionId })))
    .execute();
  const recipients = query.isAuthorAdmin ? { staffIds: [query.authorId] } : 'admins';
  await notifyAboutClasses(context, { type: 'reply', recipients, classes });
  publishClassChanges(context, classes);
}

export async function getRecentQueries({ database, actor }: MemberContext): Promise<{ texts: string[] }> {
  const { rows } = await sql<{ text: string }>`
    select text from (
      select text, sequence_number from feedback_messages
      where author_id = ${actor.staffId} and kind = 'query'
      order by sequence_number desc limit ${SCANNED_QUERY_COUNT}) recent
    group by text order by max(sequence_number) desc limit ${RECENT_QUERY_COUNT}`.execute(database);
  return { texts: rows.map(({ text }) => text) };
}
