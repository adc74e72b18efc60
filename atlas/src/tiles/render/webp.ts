import type { Canvas } from '@napi-rs/canvas';

const QUALITY = 80;
const FILE_HEADER = 12;
const CHUNK_HEADER = 8;

/** Drops the 460-byte sRGB profile that the canvas adds to every image, and that readers assume anyway. */
export function toWebp(canvas: Canvas): Uint8Array {
  const full = canvas.encodeSync('webp', QUALITY);
  const bare = Buffer.concat([full.subarray(0, FILE_HEADER), full.subarray(full.indexOf('VP8 '))]);
  bare.writeUInt32LE(bare.length - CHUNK_HEADER, 4);
  return new Uint8Array(bare);
}
