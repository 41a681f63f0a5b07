import {startTemporaryBackend} from '../../dev/services/temporaryBackend';
import {connectPhones, createPhone} from './phones';

/**
 * Gives a test file one backend. After each test it stops the phones, and fails
 * the test if one reported an error that the test did not remove.
 */
export const setUpPhones = (startBackend = startTemporaryBackend) => {
  const phones = [];
  const context = {
    backend: null,
    createPhone: async (displayName, options) => {
      const phone = await createPhone(context.backend, displayName, options);
      phones.push(phone);
      return phone;
    },
    /** Resolves with two phones that are each other's accepted contacts. */
    createContacts: async () => {
      const alice = await context.createPhone('Alice');
      const bob = await context.createPhone('Bob');
      await connectPhones(alice, bob);
      return {alice, bob};
    },
  };

  beforeAll(async () => {
    context.backend = await startBackend();
  });
  afterEach(async () => {
    const stopped = phones.splice(0);
    await Promise.all(stopped.map(phone => phone.dispose()));
    const [error] = stopped.flatMap(phone => phone.reportedErrors);
    if (error) {
      throw error;
    }
  });
  afterAll(() => context.backend.stop());
  return context;
};
