import { createHash } from 'node:crypto';

import {
  barFieldsSchema,
  neighbourhoodSchema,
  type BarFields,
  type Neighbourhood,
} from '@bramble/core';
import {
  GrpcStatus,
  type BulkWriter,
  type DocumentReference,
  type Firestore,
} from 'firebase-admin/firestore';

import { assignNeighbourhoods } from './assignNeighbourhoods';
import { getBarKey } from './barKey';
import type { ParsedBar } from './parseRow';
import { buildDraftBar } from '../../functions/src/catalog/drafts';

const BARS_PER_CHUNK = 500;
const BAR_ID_LENGTH = 32;

const barKeyFieldsSchema = barFieldsSchema.pick({ name: true, postcode: true });

type ProgressListener = (processedCount: number, totalCount: number) => void;

interface ImportCounts {
  createdCount: number;
  existingCount: number;
}

async function fetchNeighbourhoods(firestore: Firestore): Promise<Neighbourhood[]> {
  const { docs } = await firestore.collection('neighbourhoods').get();
  return docs.map((document) => neighbourhoodSchema.parse({ ...document.data(), id: document.id }));
}

async function fetchBarKeys(firestore: Firestore): Promise<Set<string>> {
  const { docs } = await firestore.collection('bars').select('name', 'postcode').get();
  return new Set(docs.map((document) => getBarKey(barKeyFieldsSchema.parse(document.data()))));
}

/** The id derives from the key, so concurrent runs address one document and only one creates it. */
function getBarRef(firestore: Firestore, fields: BarFields): DocumentReference {
  const digest = createHash('sha256').update(getBarKey(fields)).digest('hex');
  return firestore.collection('bars').doc(digest.slice(0, BAR_ID_LENGTH));
}

function isAlreadyExistsError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === GrpcStatus.ALREADY_EXISTS;
}

/** Returns false when the document already exists. */
async function createDraft(
  writer: BulkWriter,
  barRef: DocumentReference,
  fields: BarFields,
): Promise<boolean> {
  try {
    await writer.create(barRef, buildDraftBar(fields));
    return true;
  } catch (error) {
    if (isAlreadyExistsError(error)) {
      return false;
    }
    throw error;
  }
}

/** Returns the number of documents created. */
async function createDrafts(
  firestore: Firestore,
  bars: BarFields[],
  onProgress: ProgressListener,
): Promise<number> {
  const writer = firestore.bulkWriter();
  let createdCount = 0;
  for (let offset = 0; offset < bars.length; offset += BARS_PER_CHUNK) {
    const chunk = bars.slice(offset, offset + BARS_PER_CHUNK);
    const writes = chunk.map((fields) => createDraft(writer, getBarRef(firestore, fields), fields));
    const [results] = await Promise.all([Promise.all(writes), writer.flush()]);
    createdCount += results.filter(Boolean).length;
    onProgress(offset + chunk.length, bars.length);
  }
  await writer.close();
  return createdCount;
}

/**
 * Creates a draft for each bar that Firestore lacks, and changes no existing document. Every bar is
 * validated before the first write. Calling it again finishes an interrupted run.
 */
export async function importBars(
  firestore: Firestore,
  parsedBars: readonly ParsedBar[],
  onProgress: ProgressListener,
): Promise<ImportCounts> {
  const bars = assignNeighbourhoods(parsedBars, await fetchNeighbourhoods(firestore));
  const existingKeys = await fetchBarKeys(firestore);
  const newBars = bars.filter((bar) => !existingKeys.has(getBarKey(bar)));
  const createdCount = await createDrafts(firestore, newBars, onProgress);
  return { createdCount, existingCount: bars.length - createdCount };
}
