// Sample attachments for Node phones, in tests, screenshots and seed data.
import {randomBytes} from 'node:crypto';
import {readFileSync} from 'node:fs';
import path from 'node:path';

import {
  WAVEFORM_LENGTH,
  convertToLevel,
} from '../../src/services/attachments/waveform';
import {createPickedFile} from '../fakes/cacheFiles';
import {getSpeechDecibels, synthesizeSpeech} from './speech';

/** Three seconds of the lake landscape in H.264, tagged with this location. */
export const CLIP_LOCATION = '+46.5584+007.8353/';

export const readSampleClip = () => ({
  name: 'Lake.mp4',
  mime: 'video/mp4',
  bytes: readFileSync(path.join(__dirname, 'clip.mp4')),
});

export const createRandomFile = (
  name,
  sizeBytes,
  mime = 'application/octet-stream',
) => ({
  name,
  mime,
  bytes: randomBytes(sizeBytes),
});

/** Sends `{name, mime, bytes}` as if a picker had returned it, and resolves with the message. */
export const sendSample = async (services, conversationId, sample, options) => {
  const item = await services.media.prepare(
    await createPickedFile(services.platform.fileSystem, sample),
  );
  const [message] = await services.attachments.send(
    conversationId,
    [item],
    options,
  );
  return message;
};

/** Sends synthesized speech without waiting for it to be spoken, and resolves with the message. */
export const sendSampleVoice = async (
  services,
  conversationId,
  durationSeconds,
) => {
  const file = await createPickedFile(services.platform.fileSystem, {
    name: 'Voice message.wav',
    mime: 'audio/wav',
    bytes: synthesizeSpeech(durationSeconds),
  });
  const waveform = Array.from({length: WAVEFORM_LENGTH}, (_, index) =>
    convertToLevel(
      getSpeechDecibels((index / WAVEFORM_LENGTH) * durationSeconds),
    ),
  );
  const [message] = await services.attachments.send(conversationId, [
    {...file, kind: 'voice', durationSeconds, waveform},
  ]);
  return message;
};
