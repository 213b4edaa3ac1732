import { z } from 'zod';

import { idSchema, instantSchema } from './common';

export const catalogCollectionSchema = z.enum(['bars', 'events', 'neighbourhoods']);
export type CatalogCollection = z.infer<typeof catalogCollectionSchema>;

export const catalogStatusSchema = z.enum(['draft', 'published', 'archived']);
export type CatalogStatus = z.infer<typeof catalogStatusSchema>;

/** The fields that the server maintains on every bar, event and neighbourhood. */
export const catalogItemShape = {
  id: idSchema,
  status: catalogStatusSchema,
  /** Counts editor saves only; ratings change updatedAt but not revision. */
  revision: z.int().min(0).default(0),
  publishedAt: instantSchema.nullable().default(null),
  updatedAt: instantSchema,
};

/** The fields that saveBar, saveEvent and saveNeighbourhood take beside the edited ones. */
export const saveRequestShape = {
  id: idSchema,
  /** The revision that the editor loaded, or 0 for a new item. */
  expectedRevision: z.int().min(0),
};

export const saveResponseSchema = z.object({ revision: z.int() });
export type SaveResponse = z.infer<typeof saveResponseSchema>;

export const archiveRequestSchema = z.object({ collection: catalogCollectionSchema, id: idSchema });
export type ArchiveRequest = z.infer<typeof archiveRequestSchema>;

/** Records that an item left the published status, so phones drop it from their caches. */
export const tombstoneSchema = z.object({
  collection: catalogCollectionSchema,
  itemId: idSchema,
  updatedAt: instantSchema,
});
export type Tombstone = z.infer<typeof tombstoneSchema>;
