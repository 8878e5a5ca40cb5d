import { UPLOAD_FIELD } from '@foiquanto/contracts/capture';
import { LIMITS } from '@foiquanto/domain/limits';
import type { HonoRequest, MiddlewareHandler } from 'hono';
import { Refusal } from '../refusal.ts';
import { sizeLimit } from './size-limit.ts';

/** Leaves room for the multipart envelope, so that a file right at its limit gets through. */
export function uploadLimit(fileBytes: number, message: string): MiddlewareHandler {
  return sizeLimit(fileBytes + LIMITS.jsonBytes, message);
}

export async function readUpload(request: HonoRequest): Promise<Uint8Array> {
  const form = await request.formData().catch(() => null);
  const file = form?.get(UPLOAD_FIELD);
  if (!(file instanceof Blob)) {
    throw new Refusal('invalid', `Envie o arquivo no campo "${UPLOAD_FIELD}".`, UPLOAD_FIELD);
  }
  return new Uint8Array(await file.arrayBuffer());
}
