import {
  EMPTY_BAR_FILTERS,
  getLondonTime,
  type BarFilters,
  type LatLng,
  type LondonTime,
} from '@bramble/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { GUEST_STATE, type MemberState } from './memberStore';
import { DEFAULT_SETTINGS, type Settings } from './settingsStore';
import type { PermissionStatus, Services } from '../services';
import { EMPTY_CATALOG, type Catalog } from '../sync/catalog/catalog';

interface StartupState {
  isCacheRestored: boolean;
  isAuthRestored: boolean;
}

interface ConnectionState {
  /** What the phone reports. */
  isConnected: boolean;
  /** What the catalog sync has found. "failing" means that the server answers with errors. */
  serverStatus: 'reachable' | 'unreachable' | 'failing';
  /** True from a failure of the member's sync until it is next connected. */
  hasMemberSyncFailed: boolean;
}

export interface ClockState {
  now: Date;
  londonTime: LondonTime;
}

export interface LocationState {
  /** Null until it has been read from the system. */
  permission: PermissionStatus | null;
  position: LatLng | null;
  isLocating: boolean;
}

export interface BarSearchState {
  query: string;
  filters: BarFilters;
}

/** The state type of each store. */
export interface StoreStates {
  startup: StartupState;
  settings: Settings;
  connection: ConnectionState;
  clock: ClockState;
  location: LocationState;
  notifications: { permission: PermissionStatus | null };
  catalog: Catalog;
  member: MemberState;
  barSearch: BarSearchState;
}

export type Stores = { [Name in keyof StoreStates]: StoreApi<StoreStates[Name]> };

/** What every part of the sync layer works with. */
export interface AppContext {
  services: Services;
  stores: Stores;
}

/** True when the phone has no connection, or has one that does not reach the server. */
export function isOffline({ isConnected, serverStatus }: ConnectionState): boolean {
  return !isConnected || serverStatus === 'unreachable';
}

export function readClock(): ClockState {
  const now = new Date();
  return { now, londonTime: getLondonTime(now) };
}

/** Each App instance and each background run has its own stores. */
export function createStores(): Stores {
  return {
    startup: createStore<StartupState>(() => ({ isCacheRestored: false, isAuthRestored: false })),
    settings: createStore(() => DEFAULT_SETTINGS),
    connection: createStore<ConnectionState>(() => ({
      isConnected: true,
      serverStatus: 'reachable',
      hasMemberSyncFailed: false,
    })),
    clock: createStore(readClock),
    location: createStore<LocationState>(() => ({
      permission: null,
      position: null,
      isLocating: false,
    })),
    notifications: createStore<StoreStates['notifications']>(() => ({ permission: null })),
    catalog: createStore(() => EMPTY_CATALOG),
    member: createStore(() => GUEST_STATE),
    barSearch: createStore(() => ({ query: '', filters: EMPTY_BAR_FILTERS })),
  };
}
