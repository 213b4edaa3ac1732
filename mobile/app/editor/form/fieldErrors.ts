import { get, type FieldErrors, type FieldValues } from 'react-hook-form';

import type { FieldDescriptor } from './formDefinition';
import { getErrorDetails } from '../../../lib/api/errors';

/** Returns the field that a callable's error refers to, if the form has one. */
export function findRejectedField<Values extends FieldValues>(
  error: unknown,
  descriptors: FieldDescriptor<Values>[],
): FieldDescriptor<Values> | undefined {
  const details = getErrorDetails(error);
  if (details === null) {
    return undefined;
  }
  const { reason, field } = details;
  return descriptors.find(
    ({ name, errorReasons }) =>
      field === name || field?.startsWith(`${name}.`) || errorReasons?.includes(reason),
  );
}

export function findFirstInvalidField<Values extends FieldValues>(
  errors: FieldErrors<Values>,
  descriptors: FieldDescriptor<Values>[],
): FieldDescriptor<Values> | undefined {
  return descriptors.find(({ name }) => get(errors, name) !== undefined);
}
