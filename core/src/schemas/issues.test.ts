import { httpUrlSchema } from './common';
import { getTechnicalIssueMessage } from './issues';

test.each([
  ['a tagged issue', 'example.com', 'expected an http or https URL'],
  ['a built-in issue', 1, 'Invalid input: expected string, received number'],
])('getTechnicalIssueMessage gives the message of %s', (_, value, message) => {
  const { error } = httpUrlSchema.safeParse(value, { error: getTechnicalIssueMessage });

  expect(error.issues).toMatchObject([{ message }]);
});
