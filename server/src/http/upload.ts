import { badInput, Refusal } from '@studio/core/contract/problem';
import type { FastifyRequest } from 'fastify';

const MEGABYTE = 1024 * 1024;

/** The bytes of a multipart request's file, whole or not at all. */
export async function readUpload(request: FastifyRequest, mostBytes: number): Promise<Buffer> {
  const part = await request.file({ limits: { files: 1, fileSize: mostBytes } }).catch(() => undefined);
  const bytes = await part?.toBuffer().catch(() => undefined);
  // `toBuffer` misses the limit when it falls between two chunks, and then returns a cut-off file.
  if (part?.file.truncated) {
    const message = `This file is larger than ${mostBytes / MEGABYTE} MB`;
    throw new Refusal(413, { code: 'too_large', message, fields: { file: message } });
  }
  if (!bytes) throw badInput({ file: 'Choose a file' });
  return bytes;
}
