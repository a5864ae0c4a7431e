import { getResourceKey } from '@lesson-tracker/domain/rules/resources';
import type { MissingItem } from '@lesson-tracker/domain/schemas/reports';
import { type RawBuilder, sql } from 'kysely';

import type { Context } from '../../context';
import { matchRequest, REQUESTED_DEFINITION } from './definitions';
import type { ReportScope } from './report-scope';
import { matchDefinitions, matchScope } from './scope';
import { fetchScopeRows } from './scope-query';

const MISSING_ITEM_COUNT = 10;

function selectRequests(scope: ReportScope): RawBuilder<unknown> {
  return sql`(
    select item, class_id
    from class_sessions join (select item, class_id from resource_requests) as request on class_id = id
    where ${matchScope(scope)} and ${matchDefinitions(scope, [{ ...REQUESTED_DEFINITION, condition: sql`true` }])}
  ) as requests`;
}

/** Items are compared by `getResourceKey`, because `lower()` depends on the database's locale. */
async function listSpellings({ database }: Context, scope: ReportScope): Promise<string[]> {
  const query = sql<{ item: string }>`select distinct item from ${selectRequests(scope)}`;
  const rows = await fetchScopeRows(database, scope, query);
  return rows.map(({ item }) => item);
}

/** Returns the items that the most classes requested, each in its most frequent spelling. */
export async function listMissingItems(context: Context, scope: ReportScope): Promise<MissingItem[]> {
  const spellings = await listSpellings(context, scope);
  const keysBySpelling = Object.fromEntries(
    spellings.map((spelling) => [spelling, getResourceKey(spelling)]),
  );
  const query = sql<MissingItem>`
    select mode() within group (order by item) as item, count(distinct class_id) as class_count
    from ${selectRequests(scope)}
    group by coalesce(${JSON.stringify(keysBySpelling)}::jsonb ->> item, item)
    order by 2 desc, 1
    limit ${MISSING_ITEM_COUNT}`;
  return fetchScopeRows(context.database, scope, query);
}

/** Returns a condition on `classSessions`: the class requested `item` in any spelling. */
export async function loadItemCondition(
  context: Context,
  scope: ReportScope,
  item: string,
): Promise<RawBuilder<boolean>> {
  const spellings = await listSpellings(context, scope);
  const key = getResourceKey(item);
  return matchRequest(sql`item = any(${spellings.filter((spelling) => getResourceKey(spelling) === key)})`);
}
