import { Readable } from 'node:stream';

import { GetObjectCommand, NoSuchKey, paginateListObjectsV2, PutObjectCommand, S3 } from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import { getSignedUrl } from '@aws-sdk/s3-request-presigner';
import { SIGNED_URL_LIFETIME_MS } from '@lesson-tracker/domain/rules/files';

import type { Config } from '../config';
import type { FileStorage } from '../dependencies';
import { createDownloadHeaders } from './download-headers';
import { runStorageWrite, throwStorageError } from './storage-error';

const CONNECTION_TIMEOUT_MS = 3000;
const SOCKET_IDLE_TIMEOUT_MS = 30_000;

export function createS3FileStorage({
  bucket: Bucket,
  clientOptions,
}: Extract<Config['storage'], { kind: 's3' }>): FileStorage {
  const client = new S3({
    ...clientOptions,
    // The default would sign the checksum of an empty body into each PUT URL.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: CONNECTION_TIMEOUT_MS, socketTimeout: SOCKET_IDLE_TIMEOUT_MS },
  });
  const expiresIn = SIGNED_URL_LIFETIME_MS / 1000;

  async function* listFiles(directory: string): ReturnType<FileStorage['listFiles']> {
    try {
      for await (const { Contents = [] } of paginateListObjectsV2(
        { client },
        { Bucket, Prefix: directory && `${directory}/` },
      )) {
        for (const { Key: path, LastModified: modifiedAt } of Contents) {
          if (path && modifiedAt) yield { path, modifiedAt };
        }
      }
    } catch (error) {
      throwStorageError(error);
    }
  }

  async function deleteFile(Key: string): Promise<void> {
    await client.deleteObject({ Bucket, Key }).catch(throwStorageError);
  }

  return {
    writeFile: (Key, content) =>
      runStorageWrite(content, (chunks) =>
        new Upload({ client, params: { Bucket, Key, Body: Readable.from(chunks) } }).done(),
      ),
    async readFile(Key) {
      try {
        const { Body, ContentLength = 0 } = await client.getObject({ Bucket, Key });
        return { content: Body as Readable, sizeBytes: ContentLength };
      } catch (error) {
        return error instanceof NoSuchKey ? null : throwStorageError(error);
      }
    },
    async copyFile(sourcePath, Key) {
      const CopySource = [Bucket, ...sourcePath.split('/')].map(encodeURIComponent).join('/');
      await client.copyObject({ Bucket, Key, CopySource }).catch(throwStorageError);
    },
    deleteFile,
    async deleteDirectory(directory) {
      for await (const { path } of listFiles(directory)) await deleteFile(path);
    },
    listFiles,
    createWriteUrl: ({ path: Key, sizeBytes: ContentLength }, signingDate) =>
      getSignedUrl(client, new PutObjectCommand({ Bucket, Key, ContentLength }), {
        expiresIn,
        signingDate,
      }).catch(throwStorageError),
    createReadUrl(grant, signingDate) {
      const headers = createDownloadHeaders(grant);
      const command = new GetObjectCommand({
        Bucket,
        Key: grant.path,
        ResponseContentType: headers['content-type'],
        ResponseContentDisposition: headers['content-disposition'],
        ResponseCacheControl: headers['cache-control'],
      });
      return getSignedUrl(client, command, { expiresIn, signingDate }).catch(throwStorageError);
    },
    async checkHealth() {
      await client.headBucket({ Bucket }).catch(throwStorageError);
    },
  };
}
