const REPORT_INTERVAL_MS = 100;

/** Returns a function that stops the reports. */
const reportLevels = (stream, onLevel) => {
  const context = new AudioContext();
  const analyser = context.createAnalyser();
  const samples = new Float32Array(analyser.fftSize);
  context.createMediaStreamSource(stream).connect(analyser);
  const timer = setInterval(() => {
    analyser.getFloatTimeDomainData(samples);
    onLevel(20 * Math.log10(Math.max(...samples.map(Math.abs))));
  }, REPORT_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    return context.close();
  };
};

/** The computer's microphone and speakers. */
export const createBrowserAudio = fileSystem => ({
  recordingFormat: {mime: 'audio/webm', extension: '.webm'},

  startRecording: async (path, onLevel) => {
    const stream = await navigator.mediaDevices.getUserMedia({audio: true});
    const stopReports = reportLevels(stream, onLevel);
    const recorder = new MediaRecorder(stream);
    const recorded = new Promise(resolve => {
      recorder.ondataavailable = ({data}) => resolve(data.arrayBuffer());
    });
    recorder.start();
    return {
      stop: async () => {
        recorder.stop();
        stream.getTracks().forEach(track => track.stop());
        await stopReports();
        await fileSystem.write(path, 0, new Uint8Array(await recorded));
      },
    };
  },

  startPlayback: async (path, {onPosition, onEnd}) => {
    const element = new Audio(fileSystem.getUri(path));
    element.onended = () => onEnd();
    await element.play();
    const timer = setInterval(
      () => onPosition(element.currentTime),
      REPORT_INTERVAL_MS,
    );
    return {
      stop: async () => {
        clearInterval(timer);
        element.pause();
      },
      seek: async seconds => {
        element.currentTime = seconds;
      },
      setSpeed: async speed => {
        element.playbackRate = speed;
      },
    };
  },
});
