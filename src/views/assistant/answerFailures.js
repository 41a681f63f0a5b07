const FAILED = {
  icon: 'alert-circle-outline',
  tone: 'error',
  title: "Couldn't get an answer",
  message: 'The AI service ran into a problem.',
};

const TOO_SLOW = {
  icon: 'timer-sand',
  tone: 'warning',
  title: 'No answer in time',
  message: 'The AI service or your connection is slow right now.',
};

const TOO_LONG = {
  icon: 'text-long',
  tone: 'warning',
  title: 'This question is too long',
  message: "The assistant can't read that much at once. Make it shorter.",
  needsEdit: true,
};

const FAILURES = {
  offline: {
    icon: 'wifi-off',
    tone: 'warning',
    title: 'Needs internet',
    message: "Your question is saved. Try again when you're back online.",
  },
  assistant_not_configured: {
    icon: 'power-plug-off-outline',
    tone: 'neutral',
    title: "The assistant isn't set up",
    message: "Whoever runs your Lanyard server hasn't connected an AI service.",
  },
  model_busy: {
    icon: 'clock-outline',
    tone: 'warning',
    title: 'The assistant is busy',
    message: 'Give it a moment, then try again.',
  },
  rate_limited: {
    icon: 'speedometer',
    tone: 'warning',
    title: 'Too many questions for now',
    message: 'You can ask again in a minute.',
  },
  image_unsupported: {
    icon: 'image-off-outline',
    tone: 'neutral',
    title: "This assistant can't see photos",
    message: 'Describe what you see in words instead.',
    needsEdit: true,
  },
  interrupted: {
    ...FAILED,
    title: 'The answer was interrupted',
    message: 'Lanyard closed or lost its connection before the end.',
  },
  context_overflow: TOO_LONG,
  too_large: TOO_LONG,
  model_timeout: TOO_SLOW,
  timeout: TOO_SLOW,
};

/** Returns NoticeCard props, with `needsEdit` if the same question would fail again. */
export const describeFailure = errorCode => FAILURES[errorCode] ?? FAILED;
