import { getEvidenceStatus } from '@lesson-tracker/domain/rules/evidence';
import { getPlanTimeliness, type PlanTimeliness } from '@lesson-tracker/domain/rules/plans';
import type { ClassSession } from '@lesson-tracker/domain/schemas/classes';
import type { FeedbackMessage } from '@lesson-tracker/domain/schemas/plans';
import type { ResourceConfirmation, ResourceRequest } from '@lesson-tracker/domain/schemas/resources';
import { type RawBuilder, sql } from 'kysely';

import { selectClasses } from '../../../classes/queries';
import { getWeekStartDate } from '../../../schools/time-zone';
import { matchScope } from '../../scope';
import type { ExportSource } from './source';

export interface FileRecord {
  fileId: string;
  storagePath: string;
  fileName: string;
  mimeType: string;
  sha256: string;
  uploadedAt: string;
}

interface PlanFileRecord extends FileRecord {
  version: number;
  /** Null unless the version has several files. */
  pageNumber: number | null;
}

interface PhotoRecord extends FileRecord {
  caption: string | null;
  takenAt: string | null;
}

export interface FeedbackRecord extends Pick<FeedbackMessage, 'kind' | 'text' | 'createdAt'> {
  authorName: string;
  version: number | null;
}

export interface RequestRecord extends Pick<
  ResourceRequest,
  'item' | 'quantity' | 'note' | 'state' | 'declineReason'
> {
  createdAt: string;
  provisionedAt: string | null;
}

export interface ClassRecord extends ClassSession {
  weekStartDate: string;
  planTimeliness: PlanTimeliness;
  planFiles: PlanFileRecord[];
  feedback: FeedbackRecord[];
  /** The approval or query that gave the plan its current status. */
  review: FeedbackRecord | undefined;
  check: Pick<ResourceConfirmation, 'items' | 'confirmedAt'> | null;
  requests: RequestRecord[];
  photos: PhotoRecord[];
  removedPhotoCount: number;
  /** The start of the missed class that this one makes up. */
  missedClassStartAt: string | null;
}

const FILE_COLUMNS = sql`file_id as "fileId", storage_path as "storagePath", file_name as "fileName",
  mime_type as "mimeType", sha256, uploaded_at as "uploadedAt"`;

function selectJsonRows<Row>(query: RawBuilder<unknown>): RawBuilder<Row[]> {
  return sql`to_json(array(select record from (${query}) as record))`;
}

const RECORD_COLUMNS = [
  selectJsonRows<PlanFileRecord>(sql`
    select ${FILE_COLUMNS}, version,
      case when count(*) over (partition by version) > 1 then page_number end as "pageNumber"
    from plan_versions join plan_document_files using (document_id) join stored_files on stored_files.id = file_id
    where class_id = class_sessions.id order by version, page_number`).as('planFiles'),
  selectJsonRows<PhotoRecord>(sql`
    select ${FILE_COLUMNS}, caption, taken_at as "takenAt"
    from evidence_photos join stored_files on stored_files.id = file_id
    where class_id = class_sessions.id order by sequence_number`).as('photos'),
  selectJsonRows<FeedbackRecord>(sql`
    select kind, text, created_at as "createdAt",
      (select display_name from staff_profiles where id = author_id) as "authorName",
      (select version from plan_versions where id = plan_version_id)
    from feedback_messages where class_id = class_sessions.id order by sequence_number`).as('feedback'),
  selectJsonRows<RequestRecord>(sql`
    select item, quantity, note, state, decline_reason as "declineReason", created_at as "createdAt",
      provisioned_at as "provisionedAt"
    from resource_requests where class_id = class_sessions.id order by created_at, item`).as('requests'),
  sql<ClassRecord['check']>`(
    select json_build_object('items', items, 'confirmedAt', confirmed_at)
    from resource_checks where class_id = class_sessions.id)`.as('check'),
  sql<number>`(select count(*) from photo_removals where class_id = class_sessions.id)`.as(
    'removedPhotoCount',
  ),
  sql<string | null>`(
    select start_at from class_sessions as missed
    where id = class_sessions.make_up_for_class_id and not_taught_reason is not null)`.as(
    'missedClassStartAt',
  ),
] as const;

/** Loads the classes of the scope that `teacherId` teaches or substitutes in, in start order. */
export async function loadClassRecords(
  { database, scope, now }: ExportSource,
  teacherId: string,
): Promise<ClassRecord[]> {
  const rows = await selectClasses(database)
    .select(RECORD_COLUMNS)
    .where(matchScope({ ...scope, teacherId }))
    .orderBy('startAt')
    .orderBy('id')
    .execute();
  return rows.map((row) => ({
    ...row,
    evidenceStatus: getEvidenceStatus(row, now),
    weekStartDate: getWeekStartDate(row.startAt, scope.timeZone).toString(),
    planTimeliness: getPlanTimeliness(row, now),
    review:
      row.planStatus === 'Submitted'
        ? undefined
        : row.feedback.filter(({ kind }) => kind === 'approval' || kind === 'query').at(-1),
  }));
}
