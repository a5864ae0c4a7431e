import type { UploadPurpose } from '@lesson-tracker/domain/rules/files';

import type { HttpClient } from './http-client';

export interface FileUpload {
  classId: string;
  purpose: UploadPurpose;
  fileName: string;
  bytes: Uint8Array;
}

/** Reserves, sends and validates a file, and returns the upload id to submit. */
export async function uploadFile(api: HttpClient, { bytes, ...fields }: FileUpload): Promise<string> {
  const { id, url, headers } = await api.reserveUpload({ body: { ...fields, sizeBytes: bytes.length } });
  const response = await fetch(url, { method: 'PUT', headers, body: new Uint8Array(bytes) });
  const responseText = await response.text();
  if (!response.ok) throw new Error(`PUT of ${fields.fileName} returned ${response.status}: ${responseText}`);
  await api.validateUpload({ params: { id } });
  return id;
}
