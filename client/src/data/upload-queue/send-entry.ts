import { DomainError, type ErrorCode } from '@lesson-tracker/domain/errors';
import { parseErrorResponse } from '@lesson-tracker/domain/routes/api-client';
import type { UploadReservation } from '@lesson-tracker/domain/schemas/files';

import { NetworkError } from '../errors';
import type { Api } from '../server-connection';
import type { PutFile, QueueClock } from './ports';
import { type EntryFile, sumFileBytes, type UploadEntry } from './upload-entry';
import type { UploadQueue } from './upload-queue';

// The server converts and copies files within these requests.
const PROCESSING_TIMEOUT_MS = 120_000;
const INACTIVITY_CHECK_INTERVAL_MS = 10_000;
const MAX_INACTIVE_CHECK_COUNT = 9;
/** What the commit answers when the server no longer has a reservation or its bytes. */
const LOST_RESERVATION_CODES: ErrorCode[] = ['upload_expired', 'upload_incomplete', 'forbidden'];

export interface Transport {
  api: Pick<
    Api,
    'getAccount' | 'getClass' | 'reserveUpload' | 'validateUpload' | 'submitPlan' | 'submitEvidence'
  >;
  putFile: PutFile;
}

export interface Attempt extends Transport {
  queue: UploadQueue;
  clock: QueueClock;
  entry: UploadEntry;
  signal: AbortSignal;
  onProgress: (progress: number) => void;
}

/** Resolves to false when `request` fails with one of `codes`. */
function checkSuccess(request: Promise<unknown>, codes: ErrorCode[]): Promise<boolean> {
  return request.then(
    () => true,
    (error: unknown) => {
      if (error instanceof DomainError && codes.includes(error.code)) return false;
      throw error;
    },
  );
}

/** A failure is ignored: on a full disk, completing the upload is what frees space. */
async function recordStage({ queue, entry }: Attempt, stage: UploadEntry['stage']): Promise<void> {
  await queue.updateEntry(entry.id, () => ({ stage })).catch(() => undefined);
}

function reportProgress({ entry: { files }, onProgress }: Attempt, file: EntryFile, sentBytes: number): void {
  onProgress((sumFileBytes(files.slice(0, files.indexOf(file))) + sentBytes) / sumFileBytes(files));
}

async function putContent(
  attempt: Attempt,
  file: EntryFile,
  { url, headers }: UploadReservation,
): Promise<void> {
  const content = await attempt.queue.storage.readFile(attempt.entry.id, file.id);
  if (content?.size !== file.sizeBytes)
    throw new DomainError('unreadable_file', { message: 'This file is no longer complete on this device.' });

  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  if (attempt.signal.aborted) abortTransfer();
  attempt.signal.addEventListener('abort', abortTransfer);
  // Checks are counted instead of elapsed time: a suspended iOS app gets no progress from a healthy transfer.
  let inactiveCheckCount = 0;
  let cancelCheck = attempt.clock.startTimer(function checkActivity() {
    if (++inactiveCheckCount === MAX_INACTIVE_CHECK_COUNT) abortTransfer();
    else cancelCheck = attempt.clock.startTimer(checkActivity, INACTIVITY_CHECK_INTERVAL_MS);
  }, INACTIVITY_CHECK_INTERVAL_MS);

  function onProgress(sentBytes: number): void {
    inactiveCheckCount = 0;
    reportProgress(attempt, file, sentBytes);
  }

  const { status, body } = await attempt
    .putFile({ url, headers, content, signal: controller.signal, onProgress })
    .catch((cause: unknown) => {
      throw new NetworkError(controller.signal.aborted, { cause });
    })
    .finally(() => {
      cancelCheck();
      attempt.signal.removeEventListener('abort', abortTransfer);
    });
  // S3 and proxies answer in XML or HTML.
  if (status === 403) throw new DomainError('upload_expired');
  if (status >= 400)
    throw parseErrorResponse({ status, body: body.startsWith('{') ? JSON.parse(body) : body });
}

async function transferFile(attempt: Attempt, file: EntryFile): Promise<void> {
  const { api, entry, signal } = attempt;
  const { uploadId: id, fileName, mimeType, sizeBytes } = file;
  const validateUpload = (): Promise<unknown> =>
    api.validateUpload({ params: { id } }, { signal, timeoutMs: PROCESSING_TIMEOUT_MS });

  // Reserving again renews an expired URL or reservation.
  const reservation = await api.reserveUpload(
    { body: { id, classId: entry.classes[0].id, purpose: entry.purpose, fileName, mimeType, sizeBytes } },
    { signal },
  );
  // An earlier PUT can have completed without its response, or in the background after the app ended.
  const hasArrived =
    reservation.isValidated ||
    (entry.stage === 'transferring' && (await checkSuccess(validateUpload(), ['upload_incomplete'])));
  if (!hasArrived) {
    await putContent(attempt, file, reservation);
    await validateUpload();
  }
  reportProgress(attempt, file, sizeBytes);
}

function commitEntry({ api, entry, signal }: Attempt): Promise<unknown> {
  const { submissionId, classes, files, reusedDocument } = entry;
  const options = { signal, timeoutMs: PROCESSING_TIMEOUT_MS, idempotencyKey: submissionId };
  if (entry.purpose === 'evidence') {
    const photos = files.map(({ uploadId, caption, takenAt }) => ({ uploadId, caption, takenAt }));
    return api.submitEvidence({ params: { id: classes[0].id }, body: { photos, submissionId } }, options);
  }
  const source = reusedDocument
    ? { documentId: reusedDocument.id }
    : { uploadIds: files.map(({ uploadId }) => uploadId) };
  return api.submitPlan(
    { body: { classIds: classes.map(({ id }) => id), ...source, submissionId } },
    options,
  );
}

/** Sends what the server lacks of the entry and commits it. An error about one file has `details.fileId`. */
export async function sendEntry(attempt: Attempt): Promise<void> {
  const { stage, files } = attempt.entry;
  // The server accepts a repeated submissionId even after its reservations have expired.
  if (stage === 'committing' && (await checkSuccess(commitEntry(attempt), LOST_RESERVATION_CODES))) return;
  if (stage !== 'transferring') await recordStage(attempt, 'transferring');
  for (const file of files) {
    await transferFile(attempt, file).catch((error: unknown) => {
      if (error instanceof DomainError && error.status === 400) error.details.fileId = file.id;
      throw error;
    });
  }
  await recordStage(attempt, 'committing');
  await commitEntry(attempt);
}
