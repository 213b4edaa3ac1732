export interface TestLogin {
  userId: string;
  email: string;
  password: string;
}

const TEST_PASSWORD = 'bramble-test';

/** The accounts that the seed creates. They exist only in the Auth emulator. */
export const TEST_LOGINS = {
  /** Has saved bars, followed events and a review. */
  member: { userId: 'test-member', email: 'member@example.com', password: TEST_PASSWORD },
  /** Has a profile and nothing else. */
  newMember: { userId: 'test-new-member', email: 'new@example.com', password: TEST_PASSWORD },
  /** Can open the Editor Console. */
  editor: { userId: 'test-editor', email: 'editor@example.com', password: TEST_PASSWORD },
} satisfies Record<string, TestLogin>;
