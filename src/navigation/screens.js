import AssistantImageScreen from '../views/assistant/AssistantImageScreen';
import AssistantScreen from '../views/assistant/AssistantScreen';
import AttachmentViewerScreen from '../views/attachments/AttachmentViewerScreen';
import ChatMediaScreen from '../views/attachments/ChatMediaScreen';
import SendPreviewScreen from '../views/attachments/SendPreviewScreen';
import NewCallScreen from '../views/calls/NewCallScreen';
import NewChatScreen from '../views/chats/NewChatScreen';
import DiagnosticsScreen from '../views/connection/DiagnosticsScreen';
import AddContactScreen from '../views/contacts/AddContactScreen';
import ContactPreviewScreen from '../views/contacts/ContactPreviewScreen';
import PasteLinkScreen from '../views/contacts/PasteLinkScreen';
import ScanContactScreen from '../views/contacts/ScanContactScreen';
import ConversationScreen from '../views/conversation/ConversationScreen';
import NewPostScreen from '../views/feed/NewPostScreen';
import PostViewerScreen from '../views/feed/PostViewerScreen';
import AddMembersScreen from '../views/groups/AddMembersScreen';
import GroupInfoScreen from '../views/groups/GroupInfoScreen';
import GroupMembersScreen from '../views/groups/GroupMembersScreen';
import NameGroupScreen from '../views/groups/NameGroupScreen';
import NewGroupScreen from '../views/groups/NewGroupScreen';
import LanScreen from '../views/lan/LanScreen';
import MessageInfoScreen from '../views/messageInfo/MessageInfoScreen';
import NotificationSettingsScreen from '../views/notifications/NotificationSettingsScreen';
import CodeScreen from '../views/onboarding/CodeScreen';
import SignInScreen from '../views/onboarding/SignInScreen';
import WelcomeScreen from '../views/onboarding/WelcomeScreen';
import OutboxScreen from '../views/outbox/OutboxScreen';
import OwnCodeScreen from '../views/profile/OwnCodeScreen';
import ProfileScreen from '../views/profile/ProfileScreen';
import AppLockScreen from '../views/security/AppLockScreen';
import BlockedContactsScreen from '../views/security/BlockedContactsScreen';
import ContactDetailScreen from '../views/security/ContactDetailScreen';
import SafetyNumberScreen from '../views/security/SafetyNumberScreen';
import ScanSafetyCodeScreen from '../views/security/ScanSafetyCodeScreen';
import AboutScreen from '../views/settings/AboutScreen';
import AppearanceScreen from '../views/settings/AppearanceScreen';
import StorageScreen from '../views/settings/StorageScreen';
import Tabs from './Tabs';

// The first screen of each stack is its initial one.

export const SIGNED_OUT_SCREENS = {
  Welcome: WelcomeScreen,
  SignIn: SignInScreen,
  Code: CodeScreen,
};

export const SIGNED_IN_SCREENS = {
  Tabs,
  About: AboutScreen,
  AddContact: AddContactScreen,
  AddMembers: AddMembersScreen,
  Appearance: AppearanceScreen,
  AppLock: AppLockScreen,
  Assistant: AssistantScreen,
  AssistantImage: AssistantImageScreen,
  AttachmentViewer: AttachmentViewerScreen,
  BlockedContacts: BlockedContactsScreen,
  ChatMedia: ChatMediaScreen,
  ContactDetail: ContactDetailScreen,
  ContactPreview: ContactPreviewScreen,
  Conversation: ConversationScreen,
  Diagnostics: DiagnosticsScreen,
  GroupInfo: GroupInfoScreen,
  GroupMembers: GroupMembersScreen,
  Lan: LanScreen,
  MessageInfo: MessageInfoScreen,
  NameGroup: NameGroupScreen,
  NewCall: NewCallScreen,
  NewChat: NewChatScreen,
  NewGroup: NewGroupScreen,
  NewPost: NewPostScreen,
  NotificationSettings: NotificationSettingsScreen,
  Outbox: OutboxScreen,
  OwnCode: OwnCodeScreen,
  PasteLink: PasteLinkScreen,
  PostViewer: PostViewerScreen,
  Profile: ProfileScreen,
  SafetyNumber: SafetyNumberScreen,
  ScanContact: ScanContactScreen,
  ScanSafetyCode: ScanSafetyCodeScreen,
  SendPreview: SendPreviewScreen,
  Storage: StorageScreen,
};
