import { crc32, deflateSync } from 'node:zlib';

import { createPlanPdf } from '../../../server/test/support/plan-fixture';

function createPngChunk(type, data) {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  chunk.writeUInt32BE(data.length);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

/** Creates a grey 8 × 8 PNG. It needs no library, so it also loads under Jest's React Native preset. */
export function createPhoto() {
  const row = Buffer.from([0, ...Array(8).fill(128)]);
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    createPngChunk('IHDR', Buffer.from([0, 0, 0, 8, 0, 0, 0, 8, 8, 0, 0, 0, 0])),
    createPngChunk('IDAT', deflateSync(Buffer.concat(Array(8).fill(row)))),
    createPngChunk('IEND', Buffer.alloc(0)),
  ]);
}

/** Creates a valid PDF that is up to 1 KB smaller than `sizeBytes`. */
export function createPdfOfSize(sizeBytes) {
  return createPlanPdf(`Lesson plan) Tj ${' '.repeat(sizeBytes - 1024)} (`);
}
