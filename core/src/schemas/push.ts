import { z } from 'zod';

import { idSchema, instantSchema } from './common';

export const deviceTokenRequestSchema = z.object({ token: idSchema });
export type DeviceTokenRequest = z.infer<typeof deviceTokenRequestSchema>;

export const registerDeviceTokenRequestSchema = deviceTokenRequestSchema.extend({
  platform: z.enum(['ios', 'android']),
});
export type RegisterDeviceTokenRequest = z.infer<typeof registerDeviceTokenRequestSchema>;

export const deviceTokenSchema = registerDeviceTokenRequestSchema.extend({
  userId: idSchema,
  updatedAt: instantSchema,
});
export type DeviceToken = z.infer<typeof deviceTokenSchema>;

/** What happened, without wording: the phone builds the notification text from its own strings. */
export const pushPayloadSchema = z.object({
  type: z.enum(['newBar', 'newEvent', 'eventChanged', 'eventCancelled']),
  /** A bar id for newBar, otherwise an event id. */
  itemId: idSchema,
  /** The bar's name or the event's title. */
  itemName: z.string(),
});
export type PushPayload = z.infer<typeof pushPayloadSchema>;

export const pushMessageSchema = pushPayloadSchema.extend({
  id: z.string(),
  /** The device token that the message is addressed to. */
  token: idSchema,
  createdAt: instantSchema,
  receivedAt: instantSchema.nullable(),
  /** The field of the collection's TTL policy. */
  expiresAt: instantSchema,
});
export type PushMessage = z.infer<typeof pushMessageSchema>;
