import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { crc32, createDeflate } from 'node:zlib';
import type { Size } from '../../../drawing/types';

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const EIGHT_BIT_RGBA = Buffer.from([8, 6, 0, 0, 0]);
const NO_FILTER = Buffer.from([0]);

function uint32(value: number) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function chunk(type: string, ...data: Buffer[]) {
  const body = Buffer.concat([Buffer.from(type), ...data]);
  return [uint32(body.length - type.length), body, uint32(crc32(body))];
}

/** A PNG from strips of RGBA rows. Resvg's own encoder needs every pixel in memory at once. */
export async function encodePng(
  { width, height }: Size,
  strips: AsyncIterable<Buffer>,
) {
  const stride = 4 * width;
  async function* scanlines() {
    for await (const pixels of strips) {
      const rows = Array.from({ length: pixels.length / stride }, (_, row) => [
        NO_FILTER,
        pixels.subarray(row * stride, (row + 1) * stride),
      ]);
      yield Buffer.concat(rows.flat());
    }
  }
  return Buffer.concat([
    SIGNATURE,
    ...chunk('IHDR', uint32(width), uint32(height), EIGHT_BIT_RGBA),
    ...chunk(
      'IDAT',
      await pipeline(
        scanlines,
        createDeflate({ level: 4, chunkSize: 256 * 1024 }),
        buffer,
      ),
    ),
    ...chunk('IEND'),
  ]);
}
