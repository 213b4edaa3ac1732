import { auth } from './en/auth';
import { bar } from './en/bar';
import { common } from './en/common';
import { device } from './en/device';
import { editor } from './en/editor';
import { errors, validation } from './en/errors';
import { events } from './en/events';
import { guide } from './en/guide';
import { map } from './en/map';
import { notifications } from './en/notifications';
import { onboarding } from './en/onboarding';
import { plan } from './en/plan';
import { profile } from './en/profile';
import { reviews } from './en/reviews';

export const en = {
  auth,
  bar,
  common,
  device,
  editor,
  errors,
  events,
  guide,
  map,
  notifications,
  onboarding,
  plan,
  profile,
  reviews,
  validation,
};
