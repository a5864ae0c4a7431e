import {
  getRequestChange,
  getResourceCheckError,
  getResourceCheckStatus,
} from '@lesson-tracker/domain/rules/resources';
import type { BulkResult } from '@lesson-tracker/domain/schemas/common';
import type { CheckItem, ResourceRequest } from '@lesson-tracker/domain/schemas/resources';
import { sql } from 'kysely';

import { type LockedClass, lockPermittedClasses } from '../../access';
import { partitionBulkItems } from '../../bulk';
import type { Context, MemberContext } from '../../context';
import { matchAnyId } from '../../database/expressions';
import { publishClassChanges } from '../../events';
import { loadResourceRecords } from './records';
import { insertRequests, type NewRequest } from './requests';

interface ClassCheck {
  classSession: LockedClass;
  items: CheckItem[];
}

async function updateRequestDetails({ database, now }: Context, requests: ResourceRequest[]): Promise<void> {
  await sql`
    update resource_requests request
    set quantity = entry.quantity, note = entry.note, needed_by = "neededBy", updated_at = ${now}
    from json_to_recordset(${JSON.stringify(requests)})
      as entry(id uuid, quantity integer, note text, "neededBy" timestamptz)
    where request.id = entry.id
      and (request.quantity, request.note, needed_by) is distinct from (entry.quantity, entry.note, "neededBy")
  `.execute(database);
}

/** Must run before `saveChecks`, since it compares `checks` with the stored ones. */
async function applyRequestChanges(context: MemberContext, checks: ClassCheck[]): Promise<void> {
  const getRecords = await loadResourceRecords(
    context,
    checks.map(({ classSession }) => classSession.id),
  );
  const newRequests: NewRequest[] = [];
  const updatedRequests: ResourceRequest[] = [];
  const withdrawnIds: string[] = [];
  for (const { classSession, items } of checks) {
    const { resourceConfirmation, resourceRequests } = getRecords(classSession.id);
    for (const item of items) {
      const change = getRequestChange(item, resourceConfirmation?.items ?? [], resourceRequests);
      if (change.kind === 'create') newRequests.push({ ...item, item: item.name, classSession });
      if (change.kind === 'withdraw') withdrawnIds.push(change.request.id);
      if (change.kind === 'update') {
        updatedRequests.push({
          ...change.request,
          quantity: item.quantity ?? change.request.quantity,
          note: item.note === undefined ? change.request.note : item.note || null,
          neededBy: item.neededBy ?? change.request.neededBy,
        });
      }
    }
  }
  if (withdrawnIds.length > 0) {
    await context.database
      .deleteFrom('resourceRequests')
      .where('id', '=', matchAnyId(withdrawnIds))
      .execute();
  }
  if (updatedRequests.length > 0) await updateRequestDetails(context, updatedRequests);
  if (newRequests.length > 0) await insertRequests(context, newRequests);
}

async function saveChecks({ database, actor, now }: MemberContext, checks: ClassCheck[]): Promise<void> {
  const entries = checks.map(({ classSession, items }) => ({
    id: classSession.id,
    items: items.map(({ name, available }) => ({ name, available })),
    status: getResourceCheckStatus(items),
  }));
  await sql`
    with entry as (
      select * from json_to_recordset(${JSON.stringify(entries)}) as entry(id uuid, items jsonb, status text)
    ), saved_check as (
      insert into resource_checks (class_id, school_id, items, confirmed_by, confirmed_at)
      select id, ${actor.schoolId}, items, ${actor.staffId}, ${now} from entry
      on conflict (class_id) do update
      set items = excluded.items, confirmed_by = excluded.confirmed_by, confirmed_at = excluded.confirmed_at
    )
    update class_sessions set resource_check = entry.status, updated_at = ${now}
    from entry where class_sessions.id = entry.id
  `.execute(database);
}

/** Records each valid check. The result's ids are class ids. */
export async function confirmResourceChecks(
  context: MemberContext,
  requestedChecks: { classId: string; items: CheckItem[] }[],
): Promise<BulkResult> {
  const itemsByClassId = new Map(requestedChecks.map(({ classId, items }) => [classId, items]));
  const classIds = [...itemsByClassId.keys()];
  const classes = await lockPermittedClasses(context, classIds, 'teach');
  const { applicableItems: checks, result } = partitionBulkItems(
    classIds,
    classes.map((classSession) => ({
      id: classSession.id,
      classSession,
      items: itemsByClassId.get(classSession.id) ?? [],
    })),
    ({ classSession, items }) => getResourceCheckError(classSession, items),
  );
  if (checks.length === 0) return result;
  await applyRequestChanges(context, checks);
  await saveChecks(context, checks);
  publishClassChanges(
    context,
    checks.map(({ classSession }) => classSession),
  );
  return result;
}

/** Deletes the checks of the classes and keeps their requests. The caller holds their locks and publishes. */
export async function resetResourceChecks({ database }: Context, classIds: readonly string[]): Promise<void> {
  await sql`
    with deleted_check as (delete from resource_checks where class_id = ${matchAnyId(classIds)})
    update class_sessions
    set resource_check = 'NotDone',
      evidence_status = case evidence_status when 'Due' then 'NotDue' else evidence_status end
    where id = ${matchAnyId(classIds)} and resource_check <> 'NotDone'
  `.execute(database);
}
