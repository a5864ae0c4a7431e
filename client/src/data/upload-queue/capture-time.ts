import { captureTimeSchema } from '@lesson-tracker/domain/schemas/evidence';

/** Converts EXIF's `2027:01:05 10:02:00` and `+03:00`. Without `offset`, the result is a local time. */
export function parseExifTime(dateTime: unknown, offset: unknown): string | undefined {
  if (typeof dateTime !== 'string') return undefined;
  const suffix = typeof offset === 'string' && /^[+-]\d\d:\d\d$/.test(offset) ? offset : '';
  return captureTimeSchema.safeParse(dateTime.replace(/^(\d{4}):(\d\d):(\d\d) /, '$1-$2-$3T') + suffix).data;
}

const JPEG_MARKERS = { startOfImage: 0xffd8, app1: 0xffe1, startOfScan: 0xffda };
const EXIF_SIGNATURE = 0x45786966;
const LITTLE_ENDIAN_MARK = 0x4949;
const TAGS = { exifDirectory: 0x8769, dateTimeOriginal: 0x9003, offsetTimeOriginal: 0x9011 };
const FIELD_SIZE_BYTES = 12;

function readTiffCaptureTime(tiff: DataView): string | undefined {
  const isLittleEndian = tiff.getUint16(0) === LITTLE_ENDIAN_MARK;

  function findValueOffset(directoryOffset: number, tag: number): number | undefined {
    for (let index = 0; index < tiff.getUint16(directoryOffset, isLittleEndian); index++) {
      const fieldOffset = directoryOffset + 2 + index * FIELD_SIZE_BYTES;
      if (tiff.getUint16(fieldOffset, isLittleEndian) === tag)
        return tiff.getUint32(fieldOffset + 8, isLittleEndian);
    }
    return undefined;
  }

  function readText(offset: number | undefined, length: number): string | undefined {
    if (offset === undefined) return undefined;
    return String.fromCharCode(...new Uint8Array(tiff.buffer, tiff.byteOffset + offset, length));
  }

  const exifOffset = findValueOffset(tiff.getUint32(4, isLittleEndian), TAGS.exifDirectory);
  if (exifOffset === undefined) return undefined;
  return parseExifTime(
    readText(findValueOffset(exifOffset, TAGS.dateTimeOriginal), 'YYYY:MM:DD HH:MM:SS'.length),
    readText(findValueOffset(exifOffset, TAGS.offsetTimeOriginal), '+HH:MM'.length),
  );
}

/** Returns the EXIF capture time of a JPEG, or undefined when `bytes` has none. */
export function readCaptureTime(bytes: ArrayBuffer): string | undefined {
  const jpeg = new DataView(bytes);
  try {
    if (jpeg.getUint16(0) !== JPEG_MARKERS.startOfImage) return undefined;
    for (
      let offset = 2;
      jpeg.getUint16(offset) !== JPEG_MARKERS.startOfScan;
      offset += 2 + jpeg.getUint16(offset + 2)
    ) {
      if (jpeg.getUint16(offset) === JPEG_MARKERS.app1 && jpeg.getUint32(offset + 4) === EXIF_SIGNATURE)
        return readTiffCaptureTime(new DataView(bytes, offset + 10));
    }
  } catch (error) {
    // An offset beyond the end means damaged metadata, which does not make the photo unusable.
    if (!(error instanceof RangeError)) throw error;
  }
  return undefined;
}
