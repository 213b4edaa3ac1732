import { planRequestSchema, reviewFieldsSchema } from '@bramble/core';
import { z } from 'zod';

import { EMPTY_MEMBER_DATA, memberDataSchema, type MemberData } from './memberData';
import { logError } from '../../logging';
import type { KeyValueStorage } from '../../services';
import { createChunkedStorage } from '../../storage/chunkedStorage';
import { createStoredValue, type StoredValue } from '../../storage/storedValue';
import type { AppContext } from '../../stores';
import { buildMemberState, GUEST_STATE, type MemberRecord } from '../../stores/memberStore';
import { queueEntrySchema } from '../queue/actions';

type StoredFields = { [Field in keyof MemberRecord]: StoredValue<MemberRecord[Field]> };

export interface MemberRepository {
  userId: string;
  getRecord: () => MemberRecord;
  /** Updates the member store at once. Rejects when the value cannot be persisted. */
  setField: <Field extends keyof MemberRecord>(
    field: Field,
    value: MemberRecord[Field],
  ) => Promise<void>;
  /** As setField, but only logs a failed write, because the server has the same data. */
  updateServerData: (changes: Partial<MemberData>) => Promise<void>;
  /** Resets the store to a guest's, removes the personal cache and ignores later updates. */
  clearCache: () => Promise<void>;
  /** Removes the queue and the review drafts, which clearCache leaves for the next sign-in. */
  clearQueueAndDrafts: () => Promise<void>;
}

/** Each field has its own key, so a failed cache write cannot touch the queue. */
function createStoredFields(storage: KeyValueStorage, userId: string): StoredFields {
  const prefix = `members/${userId}`;
  return {
    serverData: createStoredValue({
      storage: createChunkedStorage(storage),
      key: `${prefix}/cache`,
      formatVersion: 1,
      schema: memberDataSchema,
    }),
    queueEntries: createStoredValue({
      storage,
      key: `${prefix}/queue`,
      formatVersion: 1,
      schema: z.array(queueEntrySchema),
    }),
    reviewDrafts: createStoredValue({
      storage,
      key: `${prefix}/reviewDrafts`,
      formatVersion: 1,
      schema: z.array(reviewFieldsSchema),
    }),
    nightPlan: createStoredValue({
      storage,
      key: `${prefix}/nightPlan`,
      formatVersion: 1,
      schema: planRequestSchema.nullable(),
    }),
  };
}

async function readRecord(storedFields: StoredFields): Promise<MemberRecord> {
  return {
    serverData: (await storedFields.serverData.read()) ?? EMPTY_MEMBER_DATA,
    queueEntries: (await storedFields.queueEntries.read()) ?? [],
    reviewDrafts: (await storedFields.reviewDrafts.read()) ?? [],
    nightPlan: await storedFields.nightPlan.read(),
  };
}

/** Restores the member store from storage, and is its only writer afterwards. */
export async function openMemberRepository(
  { services, stores }: AppContext,
  userId: string,
): Promise<MemberRepository> {
  const storedFields = createStoredFields(services.storage, userId);
  let record = await readRecord(storedFields);
  let isCleared = false;
  stores.member.setState(buildMemberState(userId, record));

  const setField: MemberRepository['setField'] = async (field, value) => {
    // A response can arrive after sign-out, when the store already belongs to someone else.
    if (isCleared) {
      return;
    }
    record = { ...record, [field]: value };
    stores.member.setState(buildMemberState(userId, record));
    await storedFields[field].write(value);
  };

  return {
    userId,
    getRecord: () => record,
    setField,
    updateServerData: (changes) =>
      setField('serverData', { ...record.serverData, ...changes }).catch((error: unknown) =>
        logError('Member cache write failed', error),
      ),
    async clearCache() {
      isCleared = true;
      stores.member.setState(GUEST_STATE);
      await Promise.all([storedFields.serverData.write(null), storedFields.nightPlan.write(null)]);
    },
    async clearQueueAndDrafts() {
      await Promise.all([
        storedFields.queueEntries.write(null),
        storedFields.reviewDrafts.write(null),
      ]);
    },
  };
}
