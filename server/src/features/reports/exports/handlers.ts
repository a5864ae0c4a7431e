import { DomainError } from '@lesson-tracker/domain/errors';
import type { exportRoutes } from '@lesson-tracker/domain/routes/exports';
import type { FastifyReply } from 'fastify';

import { createDownloadHeaders } from '../../../adapters/download-headers';
import type { Handlers } from '../../../http/handler';
import { countAttempt, type RateLimit } from '../../../rate-limits';
import { loadReport } from '../figures';
import { resolveReportScope } from '../scope';
import { formatSummaryCsv } from './csv';
import {
  createInspectionFile,
  deleteInspectionFile,
  getInspectionFileDownload,
  listInspectionFiles,
} from './inspection-files';
import { formatExportName } from './names';
import { resolveRecordScope } from './record-scope';

const RENDER_LIMIT: RateLimit = { name: 'render_export', maxAttemptCount: 120, windowMinutes: 10 };

function setAttachmentName(reply: FastifyReply, fileName: string): void {
  const headers = createDownloadHeaders({ fileName, mimeType: 'application/octet-stream' });
  reply.header('content-disposition', headers['content-disposition']);
}

export const exportHandlers: Handlers<typeof exportRoutes> = {
  async getSummaryCsv(context, { query, reply }) {
    const scope = await resolveReportScope(context, query);
    const { teachers } = await loadReport(context, scope, []);
    setAttachmentName(reply, `${formatExportName('Summary', scope, null)}.csv`);
    return formatSummaryCsv(teachers);
  },
  async getSummaryWorkbook(context, { query, reply }) {
    const scope = await resolveReportScope(context, query);
    await countAttempt(context, [[RENDER_LIMIT, context.actor.userId]]);
    const workbook = await context.services.exportRenderer.renderWorkbook({ scope, now: context.now });
    setAttachmentName(reply, `${formatExportName('Summary', scope, null)}.xlsx`);
    return workbook;
  },
  async getRegister(context, { query, reply }) {
    const { scope, teacherName } = await resolveRecordScope(context, query);
    if (teacherName === null) throw new DomainError('invalid_input', { message: 'teacherId is required.' });
    await countAttempt(context, [[RENDER_LIMIT, context.actor.userId]]);
    const register = await context.services.exportRenderer.renderRegister({ scope, now: context.now });
    setAttachmentName(reply, `${formatExportName('Register', scope, teacherName)}.pdf`);
    return register;
  },
  createInspectionFile: (context, { body }) => createInspectionFile(context, body),
  listInspectionFiles: async (context) => ({ items: await listInspectionFiles(context), nextCursor: null }),
  getInspectionFileDownload: (context, { params }) => getInspectionFileDownload(context, params.id),
  deleteInspectionFile: (context, { params }) => deleteInspectionFile(context, params.id),
};
