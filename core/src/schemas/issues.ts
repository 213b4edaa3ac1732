import type { z } from 'zod';

/**
 * The technical message of each custom check. Checks carry only a key, so the server and the
 * importer can use these messages while the app's forms use their own sentences.
 */
const ISSUE_MESSAGES = {
  invalidId: 'expected 1 to 300 letters, digits, hyphens or underscores',
  invalidUrl: 'expected an http or https URL',
  invalidPostcode: 'expected a UK postcode such as "W1D 4HS"',
  invalidTime: 'expected a 24-hour time as "HH:mm"',
  invalidAvatar: 'expected a JPEG data URI',
  outsideLondon: 'expected a coordinate inside Greater London',
  invertedBounds: 'expected boundsNE to be north and east of boundsSW',
  endNotAfterStart: 'expected endAt to be later than startAt',
  eventTooLong: 'expected endAt to be at most 366 days after startAt',
  pastStart: 'expected a start no earlier than now',
  futureDate: 'expected a date no later than today in London',
};

export type IssueKey = keyof typeof ISSUE_MESSAGES;

/** Returns the options for `refine` that tag its issue with issueKey. */
export function tagIssue(
  issueKey: IssueKey,
  path: string[] = [],
): { params: { issueKey: IssueKey }; path: string[] } {
  return { params: { issueKey }, path };
}

function isIssueKey(value: unknown): value is IssueKey {
  return typeof value === 'string' && value in ISSUE_MESSAGES;
}

/** Returns the key set by tagIssue, or null for one of zod's built-in issues. */
export function getIssueKey(issue: z.core.$ZodRawIssue): IssueKey | null {
  const issueKey: unknown = issue.code === 'custom' ? issue.params?.issueKey : null;
  return isIssueKey(issueKey) ? issueKey : null;
}

/** A zod error map. Returning undefined keeps zod's message for a built-in issue. */
export function getTechnicalIssueMessage(issue: z.core.$ZodRawIssue): string | undefined {
  const issueKey = getIssueKey(issue);
  return issueKey === null ? undefined : ISSUE_MESSAGES[issueKey];
}
