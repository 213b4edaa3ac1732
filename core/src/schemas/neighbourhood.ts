import { z } from 'zod';

import { catalogItemShape, saveRequestShape } from './catalog';
import { idSchema, londonLatLngSchema } from './common';
import { tagIssue } from './issues';

/** The fields of a neighbourhood that an editor sets. */
export const neighbourhoodFieldsSchema = z
  .object({
    name: z.string().trim().min(1).max(40),
    boundsNE: londonLatLngSchema,
    boundsSW: londonLatLngSchema,
  })
  .refine(
    ({ boundsNE, boundsSW }) => boundsNE.lat > boundsSW.lat && boundsNE.lng > boundsSW.lng,
    tagIssue('invertedBounds', ['boundsNE']),
  );
export type NeighbourhoodFields = z.infer<typeof neighbourhoodFieldsSchema>;

export const neighbourhoodSchema = neighbourhoodFieldsSchema.safeExtend({
  ...catalogItemShape,
  /** The number of published bars. */
  barCount: z.int().min(0),
});
export type Neighbourhood = z.infer<typeof neighbourhoodSchema>;

export const saveNeighbourhoodRequestSchema =
  neighbourhoodFieldsSchema.safeExtend(saveRequestShape);
export type SaveNeighbourhoodRequest = z.infer<typeof saveNeighbourhoodRequestSchema>;

export const neighbourhoodRequestSchema = z.object({ neighbourhoodId: idSchema });
export type NeighbourhoodRequest = z.infer<typeof neighbourhoodRequestSchema>;
