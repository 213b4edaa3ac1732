import {
  displayNameSchema,
  idSchema,
  instantSchema,
  preferencesSchema,
  reviewFieldsSchema,
} from '@bramble/core';
import { z } from 'zod';

const actionSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('saveBar'), barId: idSchema }),
  z.object({ type: z.literal('unsaveBar'), barId: idSchema }),
  z.object({ type: z.literal('followEvent'), eventId: idSchema, reminderIds: z.array(z.string()) }),
  z.object({ type: z.literal('unfollowEvent'), eventId: idSchema }),
  z.object({ type: z.literal('saveReview'), review: reviewFieldsSchema }),
  z.object({ type: z.literal('deleteReview'), barId: idSchema }),
  z.object({
    type: z.literal('blockUser'),
    blockedUserId: idSchema,
    displayName: displayNameSchema,
  }),
  z.object({ type: z.literal('unblockUser'), blockedUserId: idSchema }),
  /** `change` holds one field, so that it replaces only an unsent change of the same field. */
  z.object({ type: z.literal('updatePreference'), change: preferencesSchema.partial() }),
]);

/** A change that a member makes. Each one sets a state, so sending it twice is harmless. */
export type Action = z.infer<typeof actionSchema>;

export const queueEntrySchema = z.object({
  id: z.string(),
  action: actionSchema,
  createdAt: instantSchema,
  /** True once a send has started, after which the server may have applied the action. */
  isAttempted: z.boolean(),
});
export type QueueEntry = z.infer<typeof queueEntrySchema>;

/** What an action changes. The id of a review target is its bar's. */
export type ActionTarget = `${'bar' | 'event' | 'review' | 'blockedUser' | 'preference'}:${string}`;

export function getActionTarget(action: Action): ActionTarget {
  switch (action.type) {
    case 'saveBar':
    case 'unsaveBar':
      return `bar:${action.barId}`;
    case 'followEvent':
    case 'unfollowEvent':
      return `event:${action.eventId}`;
    case 'saveReview':
      return `review:${action.review.barId}`;
    case 'deleteReview':
      return `review:${action.barId}`;
    case 'blockUser':
    case 'unblockUser':
      return `blockedUser:${action.blockedUserId}`;
    case 'updatePreference':
      return `preference:${Object.keys(action.change).join()}`;
  }
}
