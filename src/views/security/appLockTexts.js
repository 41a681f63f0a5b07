export const APP_LOCK_ERROR_TEXTS = {
  passcode_missing: "Set a passcode in your phone's settings first.",
  unlock_failed:
    "Your phone couldn't confirm it's you. Check its fingerprint, face or passcode settings and try again.",
};

export const TIMEOUT_OPTIONS = [
  {seconds: 0, label: 'Immediately'},
  {seconds: 60, label: 'After 1 minute'},
  {seconds: 5 * 60, label: 'After 5 minutes'},
  {seconds: 30 * 60, label: 'After 30 minutes'},
];
