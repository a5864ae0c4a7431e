import { randomUUID } from 'node:crypto';

import { paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';

/** Creates a bucket at TEST_S3_ENDPOINT. `environment` has the settings of a server that uses it. */
export async function createTestBucket(corsOrigin = undefined) {
  const {
    TEST_S3_ENDPOINT: endpoint,
    TEST_S3_ACCESS_KEY_ID: accessKeyId,
    TEST_S3_SECRET_ACCESS_KEY: secretAccessKey,
  } = process.env;
  const client = new S3({
    endpoint,
    region: 'us-east-1',
    forcePathStyle: true,
    credentials: { accessKeyId, secretAccessKey },
  });
  const Bucket = `test-${randomUUID()}`;
  await client.createBucket({ Bucket });
  if (corsOrigin) {
    const rule = {
      AllowedOrigins: [corsOrigin],
      AllowedMethods: ['GET', 'PUT'],
      AllowedHeaders: ['Content-Type'],
    };
    await client.putBucketCors({ Bucket, CORSConfiguration: { CORSRules: [rule] } });
  }
  return {
    environment: {
      S3_BUCKET: Bucket,
      S3_ENDPOINT: endpoint,
      S3_ACCESS_KEY_ID: accessKeyId,
      S3_SECRET_ACCESS_KEY: secretAccessKey,
    },
    async drop() {
      for await (const { Contents = [] } of paginateListObjectsV2({ client }, { Bucket })) {
        await Promise.all(Contents.map(({ Key }) => client.deleteObject({ Bucket, Key })));
      }
      await client.deleteBucket({ Bucket });
    },
  };
}
