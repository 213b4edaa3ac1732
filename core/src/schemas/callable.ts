import { z } from 'zod';

export const FUNCTIONS_REGION = 'europe-west2';

const errorReasonSchema = z.enum([
  'signInRequired',
  'accountDeleted',
  'profileRequired',
  'editorRequired',
  'invalidField',
  'barNotFound',
  'barNotPublished',
  'eventNotFound',
  'eventNotPublished',
  'eventEnded',
  'venueRequired',
  'neighbourhoodNotFound',
  'neighbourhoodNotPublished',
  'neighbourhoodHasBars',
  'reviewNotFound',
  'ownReview',
  'revisionConflict',
]);
export type ErrorReason = z.infer<typeof errorReasonSchema>;

/** The `details` of every HttpsError that a callable throws. */
export const errorDetailsSchema = z.object({
  reason: errorReasonSchema,
  /** The dotted path of the rejected field, when reason is invalidField. */
  field: z.string().optional(),
});
export type ErrorDetails = z.infer<typeof errorDetailsSchema>;
