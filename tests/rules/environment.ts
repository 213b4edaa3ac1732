import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setLogLevel, writeBatch, type Firestore } from 'firebase/firestore';

import { buildProfile } from '../support/builders';

/** The custom claims of each signed-in caller. A caller's name is also its user id. */
const CLAIMS_BY_CALLER = { owner: {}, otherMember: {}, editor: { role: 'editor' } };

export const ALL_CALLERS = ['guest', ...Object.keys(CLAIMS_BY_CALLER)];
export const TIMESTAMP = new Date('2026-01-01T12:00:00Z');

type Documents = Record<string, object | null>;
type Operation = (firestore: Firestore) => Promise<unknown>;

let environment: RulesTestEnvironment;
const clients = new Map<string, Firestore>();

beforeAll(async () => {
  // The SDK logs a warning for each denied write.
  setLogLevel('error');
  environment = await initializeTestEnvironment({
    // A separate project, so that these tests fire no triggers and share no data with the others.
    projectId: 'demo-bramble-rules',
    firestore: { rules: readFileSync(resolve(__dirname, '../../firestore.rules'), 'utf8') },
  });
  clients.set('guest', environment.unauthenticatedContext().firestore());
  for (const [caller, claims] of Object.entries(CLAIMS_BY_CALLER)) {
    clients.set(caller, environment.authenticatedContext(caller, claims).firestore());
  }
});
beforeEach(() => environment.clearFirestore());
afterAll(() => environment.cleanup());

export function buildProfileFields(overrides = {}) {
  const { id, ...fields } = buildProfile(overrides);
  return fields;
}

/** Writes the callers' profiles and documents, bypassing the rules. Null deletes a document. */
function writeDocuments(documents: Documents) {
  const profiles = {
    'users/owner': buildProfileFields(),
    'users/otherMember': buildProfileFields(),
    'users/editor': buildProfileFields({ role: 'editor' }),
  };
  return environment.withSecurityRulesDisabled((context) => {
    const firestore = context.firestore();
    const batch = writeBatch(firestore);
    for (const [path, fields] of Object.entries({ ...profiles, ...documents })) {
      if (fields === null) {
        batch.delete(doc(firestore, path));
      } else {
        batch.set(doc(firestore, path), fields);
      }
    }
    return batch.commit();
  });
}

/** Stores documents, keyed by path, and returns whether the rules let caller run operation. */
export async function isAllowed(caller: string, documents: Documents, operation: Operation) {
  await writeDocuments(documents);
  try {
    await operation(clients.get(caller));
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') {
      return false;
    }
    throw error;
  }
}

/** Returns the callers who may run operation. documents are restored before each attempt. */
export async function getAllowedCallers(documents: Documents, operation: Operation) {
  const allowedCallers = [];
  for (const caller of ALL_CALLERS) {
    if (await isAllowed(caller, documents, operation)) {
      allowedCallers.push(caller);
    }
  }
  return allowedCallers;
}
