import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
  WebMOutputFormat,
} from 'mediabunny';
import sharp from 'sharp';

export const SAMPLE_PDF = Buffer.from('%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\n%%EOF\n');

const OUTPUT_FORMATS = { mp4: Mp4OutputFormat, webm: WebMOutputFormat };
const AUDIO_CONFIG = { codec: 'opus', numberOfChannels: 1, sampleRate: 48_000 };
const VIDEO_CONFIG = { codec: 'vp09.00.10.08', codedWidth: 16, codedHeight: 16 };

/** An 800 × 600 JPEG with EXIF metadata. */
export function createSamplePhoto() {
  return sharp({ create: { width: 800, height: 600, channels: 3, background: 'green' } })
    .withExif({ IFD0: { Artist: 'Sample' }, IFD3: { GPSLatitude: '30/1 2/1 0/1' } })
    .jpeg()
    .toBuffer();
}

/** A well-formed "mp4" or "webm" container whose tracks each hold one packet of zeros. */
export async function createSampleMedia(container, { hasVideo }) {
  const output = new Output({
    format: new OUTPUT_FORMATS[container](),
    target: new BufferTarget(),
  });
  const audioSource = new EncodedAudioPacketSource('opus');
  const videoSource = new EncodedVideoPacketSource('vp9');
  const packet = new EncodedPacket(new Uint8Array(16), 'key', 0, 1);
  output.addAudioTrack(audioSource);
  if (hasVideo) output.addVideoTrack(videoSource);
  await output.start();
  await audioSource.add(packet, { decoderConfig: AUDIO_CONFIG });
  if (hasVideo) await videoSource.add(packet, { decoderConfig: VIDEO_CONFIG });
  await output.finalize();
  return Buffer.from(output.target.buffer);
}
