import { FUNCTIONS_REGION, getTechnicalIssueMessage } from '@bramble/core';
import { onCall, type CallableRequest, type HttpsFunction } from 'firebase-functions/https';
import type { z } from 'zod';

import { requireEditor, requireUserId } from './authorisation';
import { createError } from './errors';

function parsePayload<Payload>(schema: z.ZodType<Payload>, data: unknown): Payload {
  const result = schema.safeParse(data, { error: getTechnicalIssueMessage });
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const field = issue?.path.join('.');
  throw createError('invalidField', `${field || 'payload'}: ${issue?.message}`, field);
}

/** Defines a callable that requires a signed-in caller and then parses its payload. */
export function defineMemberCallable<Payload>(
  schema: z.ZodType<Payload>,
  handleCall: (payload: Payload, userId: string) => Promise<unknown>,
): HttpsFunction {
  return onCall({ region: FUNCTIONS_REGION }, (request: CallableRequest<unknown>) => {
    const userId = requireUserId(request);
    return handleCall(parsePayload(schema, request.data), userId);
  });
}

/** Defines a callable that requires an editor and then parses its payload. */
export function defineEditorCallable<Payload>(
  schema: z.ZodType<Payload>,
  handleCall: (payload: Payload) => Promise<unknown>,
): HttpsFunction {
  return onCall({ region: FUNCTIONS_REGION }, async (request: CallableRequest<unknown>) => {
    await requireEditor(request);
    return handleCall(parsePayload(schema, request.data));
  });
}
