import type { CatalogCollection, ErrorReason } from '@bramble/core';
import type { DefaultValues, FieldPath, FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import type { CatalogLists } from '../../../lib/api/catalog';
import type { TranslationKey } from '../../../lib/i18n';
import type { FirebaseHandles } from '../../../lib/services';
import type { ItemStatus } from '../itemSummaries';

export type StoredItem<Fields> = Fields & {
  id: string;
  status: ItemStatus;
  revision: number;
  pushedAt?: Date | null;
};

export type ItemAction<Fields> =
  { type: 'save' | 'publish'; fields: Fields } | { type: 'archive' | 'cancel' };

export type ItemActionType = ItemAction<unknown>['type'];

export interface FieldDescriptor<Values extends FieldValues> {
  name: FieldPath<Values>;
  labelKey: TranslationKey;
  /** The server's reasons, other than invalidField, that are shown under this field. */
  errorReasons?: ErrorReason[];
}

/**
 * What differs between the three forms. Values is what the controls hold, and Fields is what the
 * server stores. They use the same paths, so an error from either side maps to a control.
 */
export interface FormDefinition<Values extends FieldValues, Fields> {
  collection: CatalogCollection;
  schema: z.ZodType<Fields, Values>;
  /** The fields that can be invalid, in display order. */
  fieldDescriptors: FieldDescriptor<Values>[];
  buildDefaultValues: () => Values & DefaultValues<Values>;
  buildValues: (fields: Fields) => Values & DefaultValues<Values>;
  getItems: (catalog: CatalogLists) => StoredItem<Fields>[];
  /** Returns the sentence that says who will be notified, or null to act without confirmation. */
  getConfirmationKey: (
    action: ItemAction<Fields>,
    storedItem: StoredItem<Fields> | undefined,
  ) => TranslationKey | null;
  saveItem: (
    firebase: FirebaseHandles,
    request: Fields & { id: string; expectedRevision: number },
  ) => Promise<unknown>;
  publishItem: (firebase: FirebaseHandles, id: string) => Promise<unknown>;
}
