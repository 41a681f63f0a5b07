const ERROR_TEXTS = {
  offline: "Can't reach Lanyard. Check your connection and try again.",
  timeout: 'That took too long. Check your connection and try again.',
  unavailable: 'Lanyard is having trouble right now. Try again in a moment.',
  rate_limited: 'Too many tries. Wait a while, then try again.',
  storage_failed:
    "Couldn't save on this phone. Free up some space and try again.",
  invalid_email:
    "We couldn't send mail to that address. Check it and try again.",
  code_incorrect: "That code isn't right. Check it and try again.",
  code_expired: 'That code has expired. Send a new one.',
  too_many_attempts: 'Too many wrong codes. Send a new one.',
  link_missing: "That isn't a Lanyard contact link.",
  link_truncated: 'Part of this link is missing. Ask them to send it again.',
  link_invalid: "This link isn't valid. Ask them to send it again.",
  link_unsupported_version: 'This link needs a newer version of Lanyard.',
  link_own: "That's your own link. Share it so that others can add you.",
  message_too_long: 'A message can have up to 4,000 characters.',
  message_deleted: 'That message is no longer on this phone.',
  too_large: 'This is too large to send.',
  envelope_too_large: 'This is too large to send.',
  quota_exceeded: 'Too many of your files are still waiting to be downloaded.',
  mailbox_full: 'Too many messages are already waiting for them.',
  unknown_recipient: 'This account no longer exists.',
  recipient_revoked: "They aren't signed in on any phone.",
  queue_expired: 'No connection was found for 7 days.',
  no_receipt: "They didn't come online for 30 days.",
  key_changed: 'Their encryption key changed. Verify or accept it first.',
  missing_key: 'Needs internet once, to get their key.',
  not_group_member: "You're no longer in this group.",
  group_not_accepted: 'Accept the invitation first.',
  membership_ended: "You're no longer in this group together.",
  contact_blocked: 'You blocked this contact.',
  contact_not_accepted: "They aren't in your contacts.",
};

/** Words an error's `code` for the user. `errorTexts` adds a feature's own codes. */
export const getErrorText = ({code}, errorTexts) =>
  errorTexts?.[code] ?? ERROR_TEXTS[code] ?? 'Something went wrong. Try again.';
