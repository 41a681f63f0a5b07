// A tone is a text colour with the fill that it is legible on.
const createTone = (text, fill) => ({text, fill});

export const LIGHT_PALETTE = {
  colors: {
    header: '#C6432A',
    onHeader: '#FFFFFF',
    accent: '#C6432A',
    onAccent: '#FFFFFF',
    accentContainer: '#FCE4DC',
    onAccentContainer: '#8F2C18',
    background: '#F8F4F1',
    surface: '#FFFFFF',
    listBackground: '#FFFFFF',
    field: '#F8F4F1',
    divider: '#EBE3DE',
    outline: '#968983',
    text: '#231B18',
    textSecondary: '#6E625D',
    outgoingBubble: '#FCE4DC',
    outgoingTextSecondary: '#6E625D',
    error: '#B3202C',
    success: '#17693F',
    pressed: 'rgba(35, 27, 24, 0.08)',
    scrim: 'rgba(27, 22, 20, 0.6)',
  },
  tones: {
    lan: createTone('#17693F', '#DCF3E5'),
    direct: createTone('#1D5AB5', '#E0EBFC'),
    relay: createTone('#6240B0', '#ECE5FA'),
    queued: createTone('#7A5200', '#FDEFCB'),
    error: createTone('#B3202C', '#FCE3E4'),
  },
};

export const DARK_PALETTE = {
  colors: {
    header: '#151110',
    onHeader: '#F4ECE8',
    accent: '#FF9478',
    onAccent: '#3A1206',
    accentContainer: '#4A241A',
    onAccentContainer: '#FFC4B3',
    background: '#1B1614',
    surface: '#27201E',
    listBackground: '#1B1614',
    field: '#27201E',
    divider: '#382F2B',
    outline: '#82756F',
    text: '#F4ECE8',
    textSecondary: '#B5A8A2',
    outgoingBubble: '#5C2A1D',
    outgoingTextSecondary: '#D9C3BA',
    error: '#FF9AA0',
    success: '#7FDCA6',
    pressed: 'rgba(244, 236, 232, 0.1)',
    scrim: 'rgba(0, 0, 0, 0.7)',
  },
  tones: {
    lan: createTone('#7FDCA6', '#16382A'),
    direct: createTone('#9CC2FF', '#1A2D4D'),
    relay: createTone('#C8B3FA', '#30254D'),
    queued: createTone('#F3CB72', '#41320F'),
    error: createTone('#FF9AA0', '#4A1C20'),
  },
};

/** The same in both themes. */
export const FIXED_COLORS = {white: '#FFFFFF', black: '#000000'};

export const AVATAR_FILLS = [
  '#B4532A',
  '#2F7A68',
  '#3F66B0',
  '#8A4FA3',
  '#A8436B',
  '#6B7424',
];
