import { createPageSchema, idParamsSchema } from '../schemas/common';
import { downloadSchema, inspectionFileSchema } from '../schemas/exports';
import { reportFilterSchema } from '../schemas/reports';
import type { RouteTable } from './route';

export const exportRoutes = {
  getSummaryCsv: {
    method: 'GET',
    path: '/api/reports/summary.csv',
    access: 'member',
    summary: 'Download the summary as CSV, with its field names as the header',
    query: reportFilterSchema,
    responseMediaType: 'text/csv; charset=utf-8',
  },
  getSummaryWorkbook: {
    method: 'GET',
    path: '/api/reports/summary.xlsx',
    access: 'member',
    summary: 'Download the figures per teacher and per week as an Excel workbook',
    query: reportFilterSchema,
    responseMediaType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  },
  getRegister: {
    method: 'GET',
    path: '/api/reports/register.pdf',
    access: 'member',
    summary: "Download a teacher's printable register; an administrator must pass teacherId",
    query: reportFilterSchema,
    responseMediaType: 'application/pdf',
  },
  createInspectionFile: {
    method: 'POST',
    path: '/api/inspection-files',
    access: 'member',
    summary: 'Start building a ZIP of registers, plans, photos and records; a teacher gets only their own',
    body: reportFilterSchema,
    response: idParamsSchema,
  },
  listInspectionFiles: {
    method: 'GET',
    path: '/api/inspection-files',
    access: 'member',
    summary: "List the caller's inspection files with their progress, newest first",
    response: createPageSchema(inspectionFileSchema),
  },
  getInspectionFileDownload: {
    method: 'GET',
    path: '/api/inspection-files/:id/download',
    access: 'member',
    summary: 'Get the signed URL of a finished inspection file',
    params: idParamsSchema,
    response: downloadSchema,
  },
  deleteInspectionFile: {
    method: 'DELETE',
    path: '/api/inspection-files/:id',
    access: 'member',
    summary: 'Delete an inspection file, or cancel its build',
    params: idParamsSchema,
  },
} as const satisfies RouteTable;
