import { createReadStream, existsSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';

const ID3_HEADER_SIZE = 10;
const ID3_SIZE_OFFSET = 6;
// Each byte of an ID3 tag's size holds seven bits.
const ID3_SIZE_BASE = 128;
// Covers the header, the side information and the marker of the first frame.
const FRAME_PREFIX_SIZE = 64;

function readBytes(filePath, start, byteCount) {
  return buffer(createReadStream(filePath, { start, end: start + byteCount - 1 }));
}

async function findFirstFrameOffset(filePath) {
  const header = await readBytes(filePath, 0, ID3_HEADER_SIZE);
  if (header.indexOf('ID3') !== 0) return 0;
  const sizeBytes = header.subarray(ID3_SIZE_OFFSET);
  return ID3_HEADER_SIZE + sizeBytes.reduce((size, byte) => size * ID3_SIZE_BASE + byte, 0);
}

/** Phones seek such a file inexactly. Encoders mark it with "Xing" or "VBRI" in its first frame. */
export async function hasVariableBitRate(filePath) {
  if (!existsSync(filePath)) return false;
  const frame = await readBytes(filePath, await findFirstFrameOffset(filePath), FRAME_PREFIX_SIZE);
  return frame.includes('Xing') || frame.includes('VBRI');
}
