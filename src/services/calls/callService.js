import {AppError} from '../../AppError';
import {generateId} from '../../crypto/encoding';
import {isActiveContact} from '../../storage/contactRepository';
import {requestCamera, requestMicrophone} from './callPermissions';
import {createCallSignalling} from './callSignalling';
import {isAwaitingAnswer, isCapturing} from './callState';
import {createCallStore} from './callStore';
import {startDeviceEffects} from './deviceEffects';

/** What the user can do with a call. */
export const createCallService = services => {
  const {platform, scope, storage, router, pins, conversations, callLog} =
    services;
  const store = createCallStore(services);
  const signalling = createCallSignalling(services, store);

  const endCallWith = contactId => {
    if (store.getActive()?.contactId === contactId) {
      store.dispatch('hangUp');
    }
  };

  /** A denied microphone leaves the call ringing, with `errorCode` set. */
  const acceptCall = async ({isCameraAllowed = true} = {}) => {
    const call = store.get();
    const isStillRinging = () =>
      isAwaitingAnswer(store.get(), 'in') && store.get().id === call.id;
    if (!isStillRinging()) {
      return;
    }
    if (!(await requestMicrophone(platform))) {
      updateCall(call.id, {errorCode: 'microphone_denied'});
      return;
    }
    const cameraFields = await requestCamera(
      platform,
      call.media === 'video' && isCameraAllowed,
    );
    await platform.callAudio.requestHeadsetAccess();
    if (isStillRinging()) {
      signalling.getSession().accept(cameraFields);
    }
  };

  const initiateCall = async (contactId, media) => {
    await storage.transact(transaction =>
      conversations.assertCanSend(transaction, contactId),
    );
    if (!(await requestMicrophone(platform))) {
      throw new AppError(
        'microphone_denied',
        'microphone permission is denied',
      );
    }
    const cameraFields = await requestCamera(platform, media === 'video');
    await platform.callAudio.requestHeadsetAccess();
    const activeCall = store.getActive();
    if (activeCall?.contactId === contactId) {
      store.update({isMinimized: false});
      await acceptCall({isCameraAllowed: media === 'video'});
      return;
    }
    if (activeCall) {
      throw new AppError('call_in_progress', 'another call is active');
    }
    if (!router.getTransport(contactId)) {
      throw new AppError('call_unreachable', 'no route reaches contactId');
    }
    const id = generateId(platform.sodium);
    signalling.openCall({id, contactId, direction: 'out', media});
    store.update(cameraFields);
  };

  /** For changes that follow a system prompt, during which another call can start. */
  const updateCall = (id, changes) => {
    if (store.get()?.id === id) {
      store.update(changes);
    }
  };

  const setCameraOn = async isRequested => {
    const call = store.get();
    if (isCapturing(call)) {
      updateCall(call.id, await requestCamera(platform, isRequested));
    }
  };

  store.subscribe((call, previous) => {
    if (call && call.state !== previous?.state) {
      scope.runTask(() => callLog.saveCall(call, previous));
    }
  });
  scope.addCleanup(
    storage.contacts.subscribe(({records}) =>
      records
        .filter(contact => !isActiveContact(contact))
        .forEach(({id}) => endCallWith(id)),
    ),
  );
  pins.onChanged((transaction, {id}) =>
    transaction.afterCommit(() => endCallWith(id)),
  );
  startDeviceEffects(services, store);

  return {
    /** @returns {?import('./callState').Call} */
    getCall: store.get,
    /** Calls the listener with the call and its previous value. */
    subscribe: store.subscribe,

    /** Returns to, or accepts, an active call with the same contact. */
    initiate: initiateCall,
    accept: acceptCall,
    /** Declines an incoming call, and ends any other. */
    hangUp: () => store.dispatch('hangUp'),
    dismiss: () => store.dispatch('dismiss'),

    setCameraOn,
    setMuted: isMuted => store.update({isMuted}),
    setSpeakerOn: isSpeakerOn => store.update({isSpeakerOn}),
    setFrontCamera: isFrontCamera => store.update({isFrontCamera}),
    clearError: () => store.update({errorCode: null}),

    /** The chats lie behind the call screen, so a locked phone is unlocked first. */
    setMinimized: async isMinimized => {
      if (!isCapturing(store.get())) {
        return;
      }
      const {id} = store.get();
      if (!isMinimized || (await platform.keyguard.requestDismiss())) {
        updateCall(id, {isMinimized});
      }
    },
  };
};
