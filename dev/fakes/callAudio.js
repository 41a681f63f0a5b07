/** Makes no sound. `playing` holds what is on now, and `history` all that was ever started. */
export const createFakeCallAudio = () => {
  const playing = new Set();
  const history = [];
  const startOutput = name => {
    playing.add(name);
    history.push(name);
  };
  const setSpeakerOn = isSpeakerOn =>
    isSpeakerOn ? startOutput('speaker') : playing.delete('speaker');
  return {
    requestHeadsetAccess: async () => {},
    startRingtone: () => startOutput('ringtone'),
    stopRingtone: () => playing.delete('ringtone'),
    startSession: media => {
      startOutput('session');
      setSpeakerOn(media === 'video');
    },
    stopSession: ({isBusy}) => {
      playing.delete('session');
      setSpeakerOn(false);
      if (isBusy) {
        history.push('busyTone');
      }
    },
    startRingback: () => startOutput('ringback'),
    stopRingback: () => playing.delete('ringback'),
    setSpeakerOn,

    playing,
    history,
  };
};
