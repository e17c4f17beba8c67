import { badInput } from '@studio/core/contract/problem';
import type { FastifyRequest } from 'fastify';
import sharp from 'sharp';
import { readUpload } from '../http/upload';

const MOST_BYTES = 10 * 1024 * 1024;
const MOST_PIXELS = 64_000_000;
const LONG_EDGE = 512;
/** JPEG, PNG and WebP, by their first bytes in hex. Nothing else reaches a decoder. */
const SIGNATURES = /^(ffd8ff|89504e47|52494646.{8}57454250)/;

/** The uploaded picture as a small upright PNG without metadata. */
export async function readLogo(request: FastifyRequest): Promise<Buffer> {
  const upload = await readUpload(request, MOST_BYTES);
  if (!SIGNATURES.test(upload.toString('hex', 0, 12)))
    throw badInput({ file: 'Choose a JPEG, PNG or WebP picture' });
  try {
    return await sharp(upload, { limitInputPixels: MOST_PIXELS })
      .rotate()
      .resize(LONG_EDGE, LONG_EDGE, { fit: 'inside', withoutEnlargement: true })
      .png()
      .toBuffer();
  } catch {
    throw badInput({ file: 'This picture is damaged or too large. Choose another.' });
  }
}
