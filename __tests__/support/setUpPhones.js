import {TIMEOUT_GRACE_PERIOD_MS} from '../../dev/fakes/clock';
import {startTemporaryBackend} from '../../dev/services/temporaryBackend';
import {connectPhones, createPhone, disposePhones} from './phones';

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
      phone.platform.clock.setGracePeriod(TIMEOUT_GRACE_PERIOD_MS);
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
  afterEach(() => disposePhones(phones.splice(0)));
  afterAll(() => context.backend.stop());
  return context;
};
