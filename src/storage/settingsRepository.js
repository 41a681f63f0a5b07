import {openDocument} from './document';

export const DEFAULT_SETTINGS = {
  keyWarnings: true,
  wipeOnReactivation: false,
  appLock: false,
  appLockTimeoutSeconds: 60,
  readReceipts: true,
  typingIndicators: true,
  lanMode: true,
  hideIpAddress: false,
  diagnostics: false,
  notify: true,
  notificationPreviews: true,
  notificationPromptDismissed: false,
  backgroundConnection: true,
  feedRulesAccepted: false,
  colorScheme: 'system',
  accentColor: 'terracotta',
  textScale: 1,
};

export const openSettingsRepository = store =>
  openDocument(store, 'settings', DEFAULT_SETTINGS);
