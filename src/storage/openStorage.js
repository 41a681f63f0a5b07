import {openCollection} from './collection';
import {openContactRepository} from './contactRepository';
import {openDocument} from './document';
import {createEncryptedStore} from './encryptedStore';
import {loadStoreKey} from './installation';
import {createMessageRepository} from './messageRepository';
import {migrateStore} from './migrations';
import {openOutboxRepository} from './outboxRepository';
import {createPrekeyRepository} from './prekeyRepository';
import {createReceivedIdRepository} from './receivedIdRepository';
import {openSettingsRepository} from './settingsRepository';

const DEFAULT_ACCOUNT = {
  identityId: null,
  /** The device that the stored prekeys, sessions and envelopes belong to. */
  deviceId: null,
  displayName: '',
  isSignedIn: false,
  signOutReason: null,
  isDeletionPending: false,
  tokenIssuedAt: 0,
};

/**
 * Opens the encrypted store with its core repositories. A feature's service
 * opens its own, as in `openDraftRepository(storage)`.
 */
export const openStorage = async platform => {
  const store = createEncryptedStore(platform, await loadStoreKey(platform));
  await migrateStore(store);
  return {
    ...store,
    account: await openDocument(store, 'account', DEFAULT_ACCOUNT),
    settings: await openSettingsRepository(store),
    counters: await openDocument(store, 'counters', {payloadOrder: 0}),
    contacts: await openContactRepository(store),
    conversations: await openCollection(store, 'conversations'),
    outboxEntries: await openOutboxRepository(store),
    heldEnvelopes: await openCollection(store, 'heldEnvelopes'),
    messages: createMessageRepository(),
    prekeys: createPrekeyRepository(platform),
    receivedIds: createReceivedIdRepository(store, platform.clock),
  };
};
