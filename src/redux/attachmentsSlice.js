import {measureStorageUsage} from '../services/attachments/storageUsage';
import {INITIAL_PLAYBACK} from '../services/attachments/voicePlayer';
import {createServiceThunk} from './createServiceThunk';
import {createSnapshotSlice} from './mirrorSlices';

export const transfersSlice = createSnapshotSlice({
  name: 'transfers',
  initialState: {},
  getSnapshot: ({attachments}) => attachments.progress.getPercentages(),
  subscribe: ({attachments}, listener) =>
    attachments.progress.subscribe(listener),
});

export const playbackSlice = createSnapshotSlice({
  name: 'playback',
  initialState: INITIAL_PLAYBACK,
  getSnapshot: ({voicePlayer}) => voicePlayer.getPlayback(),
  subscribe: ({voicePlayer}, listener) => voicePlayer.subscribe(listener),
});

/** Undefined unless the attachment is being transferred. */
export const selectTransferPercentage = (state, attachmentId) =>
  state.transfers[attachmentId];

/** Null unless the message is the one in the player. */
export const selectPlayback = ({playback}, messageId) =>
  playback.messageId === messageId ? playback : null;

export const sendAttachments = createServiceThunk(
  ({attachments}, conversationId, items, options) =>
    attachments.send(conversationId, items, options),
);
export const pauseDownload = createServiceThunk(({attachments}, message) =>
  attachments.pauseDownload(message),
);
export const resumeDownload = createServiceThunk(({attachments}, message) =>
  attachments.resumeDownload(message),
);
export const listAttachments = createServiceThunk(
  ({attachments}, conversationId) => attachments.list(conversationId),
);

export const loadThumbnail = createServiceThunk(({attachments}, attachmentId) =>
  attachments.getThumbnail(attachmentId),
);
export const loadAttachmentUri = createServiceThunk(
  async ({attachments, platform}, attachmentId) =>
    platform.fileSystem.getUri(await attachments.decrypt(attachmentId)),
);

/** `method` is `open`, `share` or `save`. */
export const exportAttachment = createServiceThunk(
  async ({attachments, platform}, method, {id, mime}) =>
    platform.fileExport[method]({path: await attachments.decrypt(id), mime}),
);

export const loadStorageUsage = createServiceThunk(measureStorageUsage);
export const removeDecryptedCopies = createServiceThunk(({files}) =>
  files.removeDecryptedCopies(),
);

export const startRecording = createServiceThunk(({voiceRecorder}) =>
  voiceRecorder.startRecording(),
);
export const playVoice = createServiceThunk(({voicePlayer}, message) =>
  voicePlayer.play(message),
);
export const pauseVoice = createServiceThunk(({voicePlayer}) =>
  voicePlayer.pause(),
);
export const seekVoice = createServiceThunk(({voicePlayer}, message, seconds) =>
  voicePlayer.seek(message, seconds),
);
export const cycleVoiceSpeed = createServiceThunk(({voicePlayer}) =>
  voicePlayer.cycleSpeed(),
);
