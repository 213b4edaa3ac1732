import type {
  ArchiveRequest,
  BarRequest,
  CreateProfileRequest,
  DeviceTokenRequest,
  EventRequest,
  NeighbourhoodRequest,
  RegisterDeviceTokenRequest,
  ReviewFields,
  ReviewRequest,
  SaveBarRequest,
  SaveEventRequest,
  SaveNeighbourhoodRequest,
} from '@bramble/core';
import { httpsCallable } from 'firebase/functions';

import type { FirebaseHandles } from '../services';

/** The payload of each callable in functions/src. */
export interface CallablePayloads {
  createProfile: CreateProfileRequest;
  deleteAccount: null;
  registerDeviceToken: RegisterDeviceTokenRequest;
  unregisterDeviceToken: DeviceTokenRequest;
  saveReview: ReviewFields;
  deleteReview: BarRequest;
  reportReview: ReviewRequest;
  saveBar: SaveBarRequest;
  saveEvent: SaveEventRequest;
  saveNeighbourhood: SaveNeighbourhoodRequest;
  publishBar: BarRequest;
  publishEvent: EventRequest;
  publishNeighbourhood: NeighbourhoodRequest;
  cancelEvent: EventRequest;
  archive: ArchiveRequest;
  hideReview: ReviewRequest;
  keepReview: ReviewRequest;
}

/** Calls a Cloud Function with the current user's ID token, and returns its unparsed response. */
export async function callFunction<Name extends keyof CallablePayloads>(
  { functions }: FirebaseHandles,
  name: Name,
  payload: CallablePayloads[Name],
): Promise<unknown> {
  const response = await httpsCallable(functions, name)(payload);
  return response.data;
}
