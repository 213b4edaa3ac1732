import { getIssueKey } from '@bramble/core';
import type { z } from 'zod';

import { translate } from '.';

/** The zod error map of every form: `zodResolver(schema, { error: getValidationMessage })`. */
export function getValidationMessage(issue: z.core.$ZodRawIssue): string {
  const issueKey = getIssueKey(issue);
  if (issueKey !== null) {
    return translate(`validation.issues.${issueKey}`);
  }
  if (issue.input === '' || issue.input === null || issue.input === undefined) {
    return translate('validation.required');
  }
  if (issue.code === 'too_small' && issue.origin === 'string') {
    return translate('validation.tooShort', { limit: Number(issue.minimum) });
  }
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return translate('validation.tooLong', { limit: Number(issue.maximum) });
  }
  if (issue.code === 'too_small' && issue.origin === 'array') {
    return translate('validation.tooFew', { limit: Number(issue.minimum) });
  }
  if (issue.code === 'too_big' && issue.origin === 'array') {
    return translate('validation.tooMany', { limit: Number(issue.maximum) });
  }
  if (issue.code === 'invalid_format' && issue.format === 'email') {
    return translate('validation.email');
  }
  if (issue.code === 'invalid_type' && issue.expected === 'number') {
    return translate('validation.number');
  }
  return translate('validation.invalid');
}
