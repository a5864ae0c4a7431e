import type { Generated } from 'kysely';

export interface FileTables {
  storedFiles: {
    id: Generated<string>;
    schoolId: string;
    storagePath: string;
    fileName: string;
    mimeType: string;
    sizeBytes: number;
    sha256: string;
    createdAt: string;
  };
}
