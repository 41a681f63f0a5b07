const createEmptyTrack = async kind => ({
  id: crypto.randomUUID(),
  kind,
  enabled: true,
  stop: () => {},
});

/** A phone's microphone and two cameras, on the tracks that `createTrack(kind)` supplies. */
export const createFakeMediaCapture = (createTrack = createEmptyTrack) => {
  const openTracks = new Set();
  const tracksByUrl = new Map();
  /** Add `audio` or `video` for a device that another app holds. */
  const unavailableKinds = new Set();

  const openTrack = async (kind, options) => {
    if (unavailableKinds.has(kind)) {
      throw new Error(`${kind} device is unavailable`);
    }
    const track = Object.assign(await createTrack(kind), options);
    openTracks.add(track);
    return track;
  };

  return {
    openMicrophone: () => openTrack('audio'),
    openCamera: options => openTrack('video', options),
    switchCamera: async (track, options) => {
      Object.assign(track, options);
    },
    createStreamUrl: track => {
      tracksByUrl.set(track.id, track);
      return track.id;
    },
    releaseTrack: track => {
      tracksByUrl.delete(track.id);
      track.stop();
      openTracks.delete(track);
    },

    unavailableKinds,
    findTrack: streamUrl => tracksByUrl.get(streamUrl),
    listOpenTracks: () => [...openTracks],
  };
};
