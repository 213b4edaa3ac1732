import {
  blockedUserSchema,
  followedEventSchema,
  profileSchema,
  savedBarSchema,
  type BlockedUser,
  type FollowedEvent,
  type Preferences,
  type Profile,
  type SavedBar,
} from '@bramble/core';
import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import type { z } from 'zod';

import {
  isServerConfirmed,
  parseDocument,
  parseDocuments,
  subscribeToQuery,
  type Observer,
} from './snapshots';
import type { FirebaseHandles, Unsubscribe } from '../services';

/** The entry type of each list under users/{userId}. */
interface ListEntries {
  savedBars: SavedBar;
  followedEvents: FollowedEvent;
  blockedUsers: BlockedUser;
}

type ListName = keyof ListEntries;

const ENTRY_SCHEMAS: { [Name in ListName]: z.ZodType<ListEntries[Name]> } = {
  savedBars: savedBarSchema,
  followedEvents: followedEventSchema,
  blockedUsers: blockedUserSchema,
};

export interface UserApi {
  /** Reports null while the profile does not exist. */
  subscribeToProfile: (observer: Observer<Profile | null>) => Unsubscribe;
  fetchProfile: () => Promise<Profile | null>;
  updatePreferences: (changes: Partial<Preferences>) => Promise<void>;
  subscribeToList: <Name extends ListName>(
    name: Name,
    observer: Observer<ListEntries[Name][]>,
  ) => Unsubscribe;
  fetchList: <Name extends ListName>(name: Name) => Promise<ListEntries[Name][]>;
  setListEntry: <Name extends ListName>(
    name: Name,
    id: string,
    entry: ListEntries[Name],
  ) => Promise<void>;
  deleteListEntry: (name: ListName, id: string) => Promise<void>;
}

/** Reads and writes users/{userId} and its lists. */
export function createUserApi({ firestore }: FirebaseHandles, userId: string): UserApi {
  const profileRef = doc(firestore, 'users', userId);

  function subscribeToProfile({ onValue, onError }: Observer<Profile | null>): Unsubscribe {
    return onSnapshot(
      profileRef,
      { includeMetadataChanges: true },
      (snapshot) => {
        if (isServerConfirmed(snapshot.metadata)) {
          onValue(parseDocument(snapshot, profileSchema));
        }
      },
      onError,
    );
  }

  return {
    subscribeToProfile,
    fetchProfile: async () => parseDocument(await getDocFromServer(profileRef), profileSchema),
    updatePreferences: (changes) => updateDoc(profileRef, changes),
    subscribeToList: (name, observer) =>
      subscribeToQuery(collection(profileRef, name), ENTRY_SCHEMAS[name], observer),
    fetchList: async (name) =>
      parseDocuments(await getDocsFromServer(collection(profileRef, name)), ENTRY_SCHEMAS[name]),
    setListEntry: (name, id, entry) => setDoc(doc(profileRef, name, id), entry),
    deleteListEntry: (name, id) => deleteDoc(doc(profileRef, name, id)),
  };
}
