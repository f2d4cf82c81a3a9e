/** Their sign-in codes come to the dev inbox, like anyone's. */
export const TEST_LOGINS = {
  member: 'hanako@example.test',
  staff: 'editor@example.test',
  /** Linked to no one, and charged with ¥1,000. Try it when registering. */
  plasticCardNumber: '2900123456789012',
};
