/** They sign in through the real emailed code, which the mail sink receives. */
export const TEST_LOGINS = [
  {displayName: 'Sam Rivera', email: 'sam@example.com'},
  {displayName: 'Maya Okafor', email: 'maya@example.com'},
];
