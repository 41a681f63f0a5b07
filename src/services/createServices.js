import {createTransport, startTransport} from '../transport/createTransport';
import {createDirect} from '../transport/direct/direct';
import {createAppLockService} from './account/appLockService';
import {startKeyMaintenance} from './account/keyMaintenance';
import {createAssistantService} from './assistant/assistantService';
import {createAttachmentService} from './attachments/attachmentService';
import {createVoicePlayer} from './attachments/voicePlayer';
import {createVoiceRecorder} from './attachments/voiceRecorder';
import {createCallLog} from './calls/callLog';
import {createCallService} from './calls/callService';
import {createDiagnosticsService} from './connection/diagnosticsService';
import {createUnsentMessageService} from './connection/unsentMessageService';
import {createContactService} from './contacts/contactService';
import {createProfilePhotoService} from './contacts/profilePhotoService';
import {createProfileService} from './contacts/profileService';
import {createConversationService} from './conversations/conversationService';
import {createTimeline} from './conversations/timeline';
import {createFeedService} from './feed/feedService';
import {createBlobService} from './files/blobService';
import {createFileService} from './files/fileService';
import {createMediaService} from './files/mediaService';
import {scheduleOrphanCleanup} from './files/orphanCleanup';
import {createGroupService} from './groups/groupService';
import {createLanService} from './lan/lanService';
import {createDisappearingService} from './messaging/disappearingService';
import {createDraftService} from './messaging/draftService';
import {createHistoryService} from './messaging/historyService';
import {createMessagingService} from './messaging/messagingService';
import {createReactionService} from './messaging/reactionService';
import {createReadReceiptService} from './messaging/readReceiptService';
import {createSearchService} from './messaging/searchService';
import {createTypingService} from './messaging/typingService';
import {createNotificationService} from './notifications/notificationService';

// Each factory receives the services above it. A service's optional `start`
// runs once all of them exist.
const SERVICE_FACTORIES = {
  appLock: createAppLockService,
  files: createFileService,
  blobs: createBlobService,
  media: createMediaService,
  assistant: createAssistantService,
  timeline: createTimeline,
  conversations: createConversationService,
  direct: createDirect,
  diagnostics: createDiagnosticsService,
  profile: createProfileService,
  profilePhotos: createProfilePhotoService,
  contacts: createContactService,
  feed: createFeedService,
  groups: createGroupService,
  lan: createLanService,
  messaging: createMessagingService,
  unsentMessages: createUnsentMessageService,
  attachments: createAttachmentService,
  history: createHistoryService,
  search: createSearchService,
  drafts: createDraftService,
  reactions: createReactionService,
  typing: createTypingService,
  disappearing: createDisappearingService,
  readReceipts: createReadReceiptService,
  callLog: createCallLog,
  calls: createCallService,
  voicePlayer: createVoicePlayer,
  voiceRecorder: createVoiceRecorder,
  notifications: createNotificationService,
};

/** Builds and starts all that runs while an account is signed in. Closing `base.scope` stops it. */
export const createServices = async base => {
  const services = {
    ...base,
    selfId: base.localDevice.certificate.identityId,
    ...createTransport(base),
  };
  for (const [name, createService] of Object.entries(SERVICE_FACTORIES)) {
    services[name] = await createService(services);
  }
  startKeyMaintenance(services);
  startTransport(services);
  scheduleOrphanCleanup(services);
  for (const name of Object.keys(SERVICE_FACTORIES)) {
    services[name].start?.();
  }
  return services;
};
