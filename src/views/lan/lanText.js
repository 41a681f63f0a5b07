export const EXPLANATION = {
  title: 'Chat without internet',
  message:
    'Lanyard can reach contacts on the same Wi-Fi directly, even with no signal. To find them, your phone will ask for local network access.',
};

/** `summary` is one line for a banner or a row; `title` and `message` are for the LAN mode screen. */
export const LAN_STATUS_TEXT = {
  disabled: {
    icon: 'wifi-off',
    tone: 'neutral',
    summary: 'LAN mode is off',
    title: 'LAN mode is off',
    message:
      "This phone isn't looking for contacts on Wi-Fi, and they can't find it.",
  },
  noNetwork: {
    icon: 'wifi-off',
    tone: 'warning',
    summary: 'Join a Wi-Fi network to reach contacts nearby',
    title: 'No Wi-Fi',
    message:
      "Join the same Wi-Fi or hotspot as your contact. It doesn't need internet.",
  },
  permissionUndetermined: {
    icon: 'wifi',
    tone: 'notice',
    summary: 'Reach contacts on this Wi-Fi without internet',
    ...EXPLANATION,
  },
  permissionDenied: {
    icon: 'wifi-off',
    tone: 'warning',
    summary: 'LAN unavailable: allow local network access',
    title: 'Local network access is off',
    message:
      "Allow it for Lanyard in your phone's settings, under Local Network or Nearby devices.",
  },
  searching: {
    icon: 'wifi-sync',
    tone: 'notice',
    summary: 'Looking for contacts on this network…',
    title: 'Looking for contacts…',
    message: 'This takes a few seconds.',
  },
  noContactsFound: {
    icon: 'wifi-alert',
    tone: 'warning',
    summary: 'No contacts found on this network',
    title: 'No contacts found on this network',
    message: 'Lanyard keeps looking, and connects as soon as one appears.',
  },
  connected: {
    icon: 'wifi',
    tone: 'lan',
    summary: 'Connected to contacts on this network',
    title: 'Connected',
    message:
      'Messages, files and calls go straight from phone to phone, with or without internet.',
  },
};

export const TROUBLESHOOTING_TIPS = [
  {
    icon: 'cellphone-check',
    title: 'Open Lanyard on both phones',
    subtitle:
      "You both need LAN mode on and each other as contacts. Offline, scan each other's codes.",
  },
  {
    icon: 'account-lock-outline',
    title: 'Avoid guest networks',
    subtitle: 'Guest, hotel and café Wi-Fi often keeps phones apart.',
  },
  {
    icon: 'router-wireless',
    title: 'Check the router',
    subtitle: 'Turn off client isolation, also called AP isolation.',
  },
  {
    icon: 'shield-lock-outline',
    title: 'Pause your VPN',
    subtitle: 'Or allow local network traffic in its settings.',
  },
  {
    icon: 'access-point',
    title: 'Use a hotspot',
    subtitle: 'One phone can share a hotspot for the other to join.',
  },
];
