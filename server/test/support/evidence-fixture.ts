import { uploadFile } from '../../dev/upload-file';

/** Records the class's resource check, with its required resources Available except for `missingItems`. */
export function confirmResourcesFixture(teacher, { id, requiredResources }, missingItems = []) {
  const items = [
    ...requiredResources
      .filter((name) => !missingItems.some((item) => item.name === name))
      .map((name) => ({ name, available: true })),
    ...missingItems.map((item) => ({ ...item, available: false })),
  ];
  return teacher.api.confirmResources({ params: { id }, body: { items } });
}

/** A 4 × 3 PNG. */
export const PHOTO_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAQAAAADCAIAAAA7ljmRAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAAEElEQVQImWNQckmDIwacHAC3bwmRIE5R2gAAAABJRU5ErkJggg==',
  'base64',
);

export function uploadPhotoFixture(teacher, classSession, bytes = PHOTO_BYTES) {
  return uploadFile(teacher.api, {
    classId: classSession.id,
    purpose: 'evidence',
    fileName: 'board.png',
    bytes,
  });
}

/** Confirms an ended class's resources, sends one photo per caption and returns the class's detail. */
export async function submitEvidenceFixture(
  teacher,
  classSession,
  captions = ['Board'],
  bytes = PHOTO_BYTES,
) {
  const params = { id: classSession.id };
  await confirmResourcesFixture(teacher, classSession);
  const photos = await Promise.all(
    captions.map(async (caption) => ({
      caption,
      uploadId: await uploadPhotoFixture(teacher, classSession, bytes),
    })),
  );
  await teacher.api.submitEvidence({ params, body: { photos } });
  return teacher.api.getClass({ params });
}
