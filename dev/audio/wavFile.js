// Mono, unsigned 8-bit PCM.
export const SAMPLE_RATE_HZ = 8000;
export const SILENT_SAMPLE = 128;

const HEADER_SIZE = 44;
const CHUNK_HEADER_SIZE = 8;
const FORMAT_CHUNK_SIZE = 16;
const PCM_FORMAT = 1;
const CHANNEL_COUNT = 1;
const BYTES_PER_SAMPLE = 1;
const BITS_PER_SAMPLE = 8;

function encodeInteger(value, byteCount) {
  const buffer = Buffer.alloc(byteCount);
  buffer.writeUIntLE(value, 0, byteCount);
  return buffer;
}

export function getWavSize(sampleCount) {
  return HEADER_SIZE + sampleCount;
}

export function createWavFile(samples) {
  return Buffer.concat([
    Buffer.from('RIFF'),
    encodeInteger(getWavSize(samples.length) - CHUNK_HEADER_SIZE, 4),
    Buffer.from('WAVEfmt '),
    encodeInteger(FORMAT_CHUNK_SIZE, 4),
    encodeInteger(PCM_FORMAT, 2),
    encodeInteger(CHANNEL_COUNT, 2),
    encodeInteger(SAMPLE_RATE_HZ, 4),
    encodeInteger(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 4),
    encodeInteger(BYTES_PER_SAMPLE, 2),
    encodeInteger(BITS_PER_SAMPLE, 2),
    Buffer.from('data'),
    encodeInteger(samples.length, 4),
    samples,
  ]);
}
