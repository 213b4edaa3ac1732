import {
  getNightDate,
  getPlanStartAt,
  planRoute,
  type Bar,
  type PlanRequest,
  type PlanResult,
} from '@bramble/core';
import { useMemo } from 'react';

import { useCatalogStatus, usePublishedBars } from './useCatalog';
import { useAppStore, useRuntime } from './useRuntime';
import { translate } from '../i18n';
import { logError } from '../logging';
import type { ClockState } from '../stores';
import { showToast } from '../toast';

export interface NightPlan {
  request: PlanRequest;
  /** The bars of request that are still published. */
  bars: Bar[];
  result: PlanResult;
}

function buildNightPlan(request: PlanRequest, bars: Bar[]): NightPlan {
  const startAt = getPlanStartAt(request);
  return { request, bars, result: planRoute({ bars, startAt, stayMinutes: request.stayMinutes }) };
}

/** Returns the plan's request without removedBarId and the bars that are no longer published. */
export function omitBar({ request, bars }: NightPlan, removedBarId?: string): PlanRequest {
  return { ...request, barIds: bars.map(({ id }) => id).filter((id) => id !== removedBarId) };
}

function isNightOver({ request, result }: NightPlan, { now, londonTime }: ClockState): boolean {
  const hasRemainingStop =
    result.kind === 'feasible' && result.stops.some(({ leaveAt }) => leaveAt > now);
  return getNightDate(londonTime) > request.date && !hasRemainingStop;
}

/** The stored plan, routed through the current catalog. Null once its night is over. */
export function useNightPlan(): NightPlan | null {
  // Without a catalog, every bar would appear to have been archived.
  const isCatalogReady = useCatalogStatus() === 'ready';
  const request = useAppStore('member', ({ nightPlan }) => (isCatalogReady ? nightPlan : null));
  const bars = usePublishedBars(request?.barIds ?? []);
  const plan = useMemo(() => request && buildNightPlan(request, bars), [request, bars]);
  return useAppStore('clock', (clock) => (plan === null || isNightOver(plan, clock) ? null : plan));
}

/** Returns a function that replaces the plan at once. After a failed write it stays in memory. */
export function useSetNightPlan(): (request: PlanRequest | null) => void {
  const { sessionManager } = useRuntime().account;
  return (request) => {
    const { repository } = sessionManager.requireSession();
    repository.setField('nightPlan', request).catch((error: unknown) => {
      logError('Night plan write failed', error);
      showToast('error', translate('errors.storageFull.title'), translate('plan.storageFull'));
    });
  };
}
