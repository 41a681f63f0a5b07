import {isAwaitingAnswer, isCallActive, isCapturing} from './callState';

/** Drives the ringtone, ringback, audio session and lock screen from the call in `store`. */
export const startDeviceEffects = ({platform, scope}, store) => {
  const {callAudio, keyguard} = platform;
  const effects = [
    {
      isRequired: call => isCallActive(call) && !call.isMinimized,
      start: () => keyguard.setShowWhenLocked(true),
      stop: () => keyguard.setShowWhenLocked(false),
    },
    {
      isRequired: call => isAwaitingAnswer(call, 'in'),
      start: () => callAudio.startRingtone(),
      stop: () => callAudio.stopRingtone(),
    },
    {
      isRequired: isCapturing,
      start: call => callAudio.startSession(call.media),
      stop: call => callAudio.stopSession({isBusy: call?.state === 'busy'}),
    },
    {
      isRequired: call => call?.direction === 'out' && call.state === 'ringing',
      start: () => callAudio.startRingback(),
      stop: () => callAudio.stopRingback(),
    },
  ];

  const listEffectsOnlyIn = (call, otherCall) =>
    effects.filter(
      ({isRequired}) => isRequired(call) && !isRequired(otherCall),
    );

  const applyEffects = (call, previous) => {
    listEffectsOnlyIn(previous, call)
      .reverse()
      .forEach(effect => effect.stop(call));
    listEffectsOnlyIn(call, previous).forEach(effect => effect.start(call));
    if (isCapturing(previous) && isCapturing(call)) {
      if (call.isSpeakerOn !== previous.isSpeakerOn) {
        callAudio.setSpeakerOn(call.isSpeakerOn);
      }
    }
  };

  scope.addCleanup(store.subscribe(applyEffects));
  scope.addCleanup(() => applyEffects(null, store.get()));
};
