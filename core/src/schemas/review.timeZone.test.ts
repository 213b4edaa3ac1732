import { saveReviewRequestSchema } from './review';
import { buildReviewInput } from '../../../tests/support/builders';

describe('saveReviewRequestSchema at 23:30Z on 9 July, which is 10 July in London', () => {
  beforeEach(() => {
    jest.useFakeTimers({ now: new Date('2027-07-09T23:30Z') });
  });

  afterEach(() => {
    jest.useRealTimers();
  });

  test.each([
    ['visitDate 2027-07-10', { visitDate: '2027-07-10' }],
    ['text of 1,000 characters', { text: 'a'.repeat(1000) }],
  ])('accepts %s', (_, overrides) => {
    expect(saveReviewRequestSchema.safeParse(buildReviewInput(overrides)).success).toBe(true);
  });

  test.each([
    ['a future visitDate', 'visitDate', '2027-07-11'],
    ['an impossible visitDate', 'visitDate', '2027-02-29'],
    ['rating 0', 'rating', 0],
    ['rating 6', 'rating', 6],
    ['rating 3.5', 'rating', 3.5],
    ['text of 1,001 characters', 'text', 'a'.repeat(1001)],
  ])('rejects %s', (_, field, value) => {
    const { error } = saveReviewRequestSchema.safeParse(buildReviewInput({ [field]: value }));

    expect(error.issues).toMatchObject([{ path: [field] }]);
  });
});
