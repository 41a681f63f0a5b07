import {MAX_ATTACHMENT_BYTES} from '../../limits';
import {formatFileSize} from '../format/fileSize';

export const MEDIA_ERROR_TEXTS = {
  file_too_large: `That file is too large. You can send up to ${formatFileSize(MAX_ATTACHMENT_BYTES)}.`,
  media_unreadable: "Couldn't read that file. It may be damaged.",
  media_unsupported:
    "Lanyard can't remove the location from this format. Convert it, or zip it to send it as it is.",
  camera_unavailable: "The camera isn't available on this phone.",
  microphone_unavailable:
    "Couldn't record. Another app may be using the microphone.",
  audio_in_call: 'Voice messages are available after the call.',
  playback_failed: "Couldn't play this voice message.",
  file_corrupt: 'This file is damaged.',
  photo_library_denied:
    "Lanyard can't add to your photos. Allow it in your phone's Settings, then try again.",
  no_viewer:
    'No app on this phone can open this file. You can still save or share it.',
};
