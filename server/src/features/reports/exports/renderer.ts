import type { ReportScope } from '../report-scope';

export interface ExportRequest {
  scope: ReportScope;
  now: Date;
}

export interface ArchiveRequest extends ExportRequest {
  buildId: string;
}

/** Reads one database snapshot for each export, and renders it outside the server's event loop. */
export interface ExportRenderer {
  renderWorkbook(request: ExportRequest): Promise<Buffer>;
  /** `scope.teacherId` is required. */
  renderRegister(request: ExportRequest): Promise<Buffer>;
  /** Stores the ZIP at `getArchivePath(buildId)`, updates the row's progress and resolves to the size in bytes. */
  buildArchive(request: ArchiveRequest): Promise<number>;
}
