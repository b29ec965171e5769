const START_OF_IMAGE = 0xffd8;
const START_OF_SCAN = 0xffda;
const APP1 = 0xffe1;
/** `Exif` in ASCII. */
const EXIF_SIGNATURE = 0x45786966;
/** `II` in ASCII. */
const LITTLE_ENDIAN_MARK = 0x4949;
/** The segment's marker, its length, the signature and two bytes of padding. */
const TIFF_HEADER_OFFSET = 10;
const ENTRY_SIZE_BYTES = 12;
const ORIENTATION_TAG = 0x0112;

/** Mirroring is ignored, as it does not change what a photo shows. */
const ROTATIONS_DEG: Record<number, number> = {
  3: 180,
  4: 180,
  5: 90,
  6: 90,
  7: 270,
  8: 270,
};

function readOrientation(view: DataView, tiffOffset: number): number {
  const isLittleEndian = view.getUint16(tiffOffset) === LITTLE_ENDIAN_MARK;
  const directoryOffset =
    tiffOffset + view.getUint32(tiffOffset + 4, isLittleEndian);
  const entryCount = view.getUint16(directoryOffset, isLittleEndian);
  for (let index = 0; index < entryCount; index++) {
    const entryOffset = directoryOffset + 2 + index * ENTRY_SIZE_BYTES;
    if (view.getUint16(entryOffset, isLittleEndian) === ORIENTATION_TAG) {
      return view.getUint16(entryOffset + 8, isLittleEndian);
    }
  }
  return 1;
}

function findTiffOffset(view: DataView): number | null {
  if (view.getUint16(0) !== START_OF_IMAGE) {
    return null;
  }
  let offset = 2;
  while (view.getUint16(offset) !== START_OF_SCAN) {
    if (
      view.getUint16(offset) === APP1 &&
      view.getUint32(offset + 4) === EXIF_SIGNATURE
    ) {
      return offset + TIFF_HEADER_OFFSET;
    }
    offset += 2 + view.getUint16(offset + 2);
  }
  return null;
}

/**
 * Returns the clockwise rotation that makes a JPEG upright, given its first
 * bytes. Other formats and absent or truncated metadata give 0.
 */
export function readExifRotationDeg(header: Uint8Array): number {
  const view = new DataView(
    header.buffer,
    header.byteOffset,
    header.byteLength,
  );
  try {
    const tiffOffset = findTiffOffset(view);
    return tiffOffset === null
      ? 0
      : (ROTATIONS_DEG[readOrientation(view, tiffOffset)] ?? 0);
  } catch {
    // An offset pointed beyond the end of `header`.
    return 0;
  }
}
