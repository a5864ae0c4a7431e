import type { fileRoutes } from '@lesson-tracker/domain/routes/files';

import type { Handlers } from '../../http/handler';
import { getDocxPreview, getFileAccess } from './queries';
import { reserveUpload } from './reserve';
import { receiveSignedFile, sendSignedFile } from './transfer';
import { validateUpload } from './validate';

export const fileHandlers: Handlers<typeof fileRoutes> = {
  reserveUpload: (context, { body }) => reserveUpload(context, body),
  validateUpload: (context, { params }) => validateUpload(context, params.id),
  getFile: (context, { params }) => getFileAccess(context, params.id),
  getDocxPreview: (context, { params }) => getDocxPreview(context, params.id),
  writeSignedFile: (context, { query, request }) => receiveSignedFile(context, query.token, request),
  readSignedFile: (context, { query, reply }) => sendSignedFile(context, query.token, reply),
};
