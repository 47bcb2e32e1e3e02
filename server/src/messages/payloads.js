import { z } from 'zod';
import { createFieldError } from '../lib/errors.js';
import { normalizeText } from '../lib/text.js';
import { MAX_PUSH_TOKEN_LENGTH } from '../notifications/prefs.js';

// openapi.yaml validates neither socket events nor multipart text fields.

export const MAX_MESSAGE_LENGTH = 4000;

const messageSchema = z.object({
  body: z.string().default(''),
  clientMessageId: z.string().min(1).max(100).optional(),
});
const readReceiptSchema = z.object({ sequence: z.int32().min(1).optional() });
const handshakeSchema = z.object({
  token: z.string().max(512).optional(),
  pushToken: z.string().min(1).max(MAX_PUSH_TOKEN_LENGTH).nullish(),
});

function parsePayload(schema, payload) {
  const { data, error } = schema.safeParse(payload ?? {});
  if (error) {
    const [{ path, message }] = error.issues;
    const field = path[0] ?? 'payload';
    throw createFieldError(field, 'invalid', `${field}: ${message}`);
  }
  return data;
}

export function parseMessage(payload, { hasAttachment = false } = {}) {
  const fields = parsePayload(messageSchema, payload);
  const body = normalizeText(fields.body.replaceAll('\r\n', '\n')) ?? '';
  if (!body && !hasAttachment) {
    throw createFieldError('body', 'required', 'body must not be blank');
  }
  const codePointCount = [...body].length;
  if (codePointCount > MAX_MESSAGE_LENGTH) {
    throw createFieldError(
      'body',
      'too_long',
      `body must have at most ${MAX_MESSAGE_LENGTH} characters, received ${codePointCount}`,
    );
  }
  return { ...fields, body };
}

export function parseReadReceipt(payload) {
  return parsePayload(readReceiptSchema, payload);
}

export function parseHandshake(auth) {
  return parsePayload(handshakeSchema, auth);
}
