import { MINUTE_MS } from '@bramble/core';

import { subscribeToForeground } from '../device/appState';
import type { Unsubscribe } from '../services';
import { readClock, type Stores } from '../stores';

/** Updates the clock store at the start of each minute and when the app returns to the foreground. */
export function startClock(stores: Stores): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function updateClock(): void {
    stores.clock.setState(readClock());
    clearTimeout(timer);
    timer = setTimeout(updateClock, MINUTE_MS - (Date.now() % MINUTE_MS));
  }

  updateClock();
  const unsubscribeFromForeground = subscribeToForeground(updateClock);
  return () => {
    clearTimeout(timer);
    unsubscribeFromForeground();
  };
}
