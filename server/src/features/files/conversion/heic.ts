import decode from 'heic-decode';
import type { Sharp } from 'sharp';

import { sharp } from './sharp';

/** A box starts with a 32-bit size and a four-letter type. */
const BOX_HEADER_BYTES = 8;
/** The size of a box that ends with the file. */
const UNBOUNDED_BOX_SIZE = 0;
/** The size of a box whose header is followed by a 64-bit size. */
const LARGE_BOX_SIZE = 1;

/** Throws if the file ends before its `mdat` box does. libheif would fill the missing tiles with green. */
function requireCompleteImageData(bytes: Buffer): void {
  let offset = 0;
  let boxType = '';
  while (boxType !== 'mdat') {
    const size = bytes.readUInt32BE(offset);
    if (size === UNBOUNDED_BOX_SIZE) return;
    boxType = bytes.toString('latin1', offset + 4, offset + BOX_HEADER_BYTES);
    const boxBytes =
      size === LARGE_BOX_SIZE ? Number(bytes.readBigUInt64BE(offset + BOX_HEADER_BYTES)) : size;
    if (boxBytes < BOX_HEADER_BYTES || offset + boxBytes > bytes.length)
      throw new RangeError(`The box at offset ${offset} has ${boxBytes} bytes in a file of ${bytes.length}`);
    offset += boxBytes;
  }
}

/** sharp has no HEVC decoder. These pixels are already upright and have no EXIF orientation. */
export async function decodeHeic(bytes: Buffer): Promise<Sharp> {
  requireCompleteImageData(bytes);
  const { data, width, height } = await decode({ buffer: bytes });
  return sharp(data, { raw: { width, height, channels: 4 } });
}
