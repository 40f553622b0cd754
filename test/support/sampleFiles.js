import sharp from 'sharp';

export const SAMPLE_PDF = Buffer.from('%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\n%%EOF\n');

/** An 800 × 600 JPEG with EXIF metadata. */
export function createSamplePhoto() {
  return sharp({ create: { width: 800, height: 600, channels: 3, background: 'green' } })
    .withExif({ IFD0: { Artist: 'Sample' }, IFD3: { GPSLatitude: '30/1 2/1 0/1' } })
    .jpeg()
    .toBuffer();
}
