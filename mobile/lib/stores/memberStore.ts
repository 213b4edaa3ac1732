import type { PlanRequest, ReviewFields } from '@bramble/core';

import { EMPTY_MEMBER_DATA, type MemberData } from '../sync/member/memberData';
import { getActionTarget, type ActionTarget, type QueueEntry } from '../sync/queue/actions';
import { applyAction } from '../sync/queue/applyAction';

/** What the phone stores for one member. */
export interface MemberRecord {
  serverData: MemberData;
  queueEntries: QueueEntry[];
  /** Reviews that the server rejected, kept so that their text is not lost. */
  reviewDrafts: ReviewFields[];
  nightPlan: PlanRequest | null;
}

export interface MemberState extends MemberRecord {
  /** Null for a guest. */
  userId: string | null;
  /** serverData with the queued actions applied. This is what screens show. */
  data: MemberData;
  pendingTargets: ReadonlySet<ActionTarget>;
}

export const GUEST_STATE: MemberState = {
  userId: null,
  serverData: EMPTY_MEMBER_DATA,
  queueEntries: [],
  reviewDrafts: [],
  nightPlan: null,
  data: EMPTY_MEMBER_DATA,
  pendingTargets: new Set(),
};

export function buildMemberState(userId: string, record: MemberRecord): MemberState {
  const { serverData, queueEntries } = record;
  return {
    ...record,
    userId,
    data: queueEntries.reduce((data, entry) => applyAction(data, userId, entry), serverData),
    pendingTargets: new Set(queueEntries.map(({ action }) => getActionTarget(action))),
  };
}
