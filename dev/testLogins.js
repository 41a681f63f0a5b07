/** They sign in through the real emailed code, which the mail sink receives. */
export const TEST_LOGINS = {
  sam: {displayName: 'Sam Rivera', email: 'sam@example.com'},
  maya: {displayName: 'Maya Okafor', email: 'maya@example.com'},
  jonas: {displayName: 'Jonas Berg', email: 'jonas@example.com'},
  priya: {displayName: 'Priya Nair', email: 'priya@example.com'},
  lena: {displayName: 'Lena Costa', email: 'lena@example.com'},
};
