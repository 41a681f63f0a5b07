// A hummed tone with the rhythm of speech, as 8-bit mono WAV.
const SAMPLE_RATE = 8000;
const PITCH_HZ = 170;
const HEADER_BYTES = 44;

/** The amplitude at `seconds`, from 0 to 1. */
const getSpeechAmplitude = seconds =>
  0.01 +
  0.6 * (Math.sin(seconds * 2.3 + 0.6) * Math.sin(seconds * 0.9 + 1)) ** 2;

export const getSpeechDecibels = seconds =>
  20 * Math.log10(getSpeechAmplitude(seconds));

export const synthesizeSpeech = durationSeconds => {
  const sampleCount = Math.round(durationSeconds * SAMPLE_RATE);
  const wav = Buffer.alloc(HEADER_BYTES + sampleCount);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Size of the format chunk
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channels
  wav.writeUInt32LE(SAMPLE_RATE, 24);
  wav.writeUInt32LE(SAMPLE_RATE, 28); // Bytes per second
  wav.writeUInt16LE(1, 32); // Bytes per sample
  wav.writeUInt16LE(8, 34); // Bits per sample
  wav.write('data', 36);
  wav.writeUInt32LE(sampleCount, 40);
  for (let index = 0; index < sampleCount; index += 1) {
    const seconds = index / SAMPLE_RATE;
    wav[HEADER_BYTES + index] =
      128 +
      127 *
        getSpeechAmplitude(seconds) *
        Math.sin(2 * Math.PI * PITCH_HZ * seconds);
  }
  return wav;
};
