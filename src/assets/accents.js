// Colours that replace the palette's own for each accent choice.

const createAccent = (label, light, dark) => ({
  label,
  light: {
    ...light,
    header: light.accent,
    outgoingBubble: light.accentContainer,
  },
  dark: {...dark, outgoingBubble: dark.accentContainer},
});

export const ACCENTS = {
  terracotta: {label: 'Terracotta', light: {}, dark: {}},
  forest: createAccent(
    'Forest',
    {
      accent: '#23704F',
      accentContainer: '#DCEFE3',
      onAccentContainer: '#14523A',
    },
    {
      accent: '#86D6AC',
      onAccent: '#06301E',
      accentContainer: '#1D4332',
      onAccentContainer: '#B5EACD',
    },
  ),
  ocean: createAccent(
    'Ocean',
    {
      accent: '#1F62A8',
      accentContainer: '#DFEBF9',
      onAccentContainer: '#15477C',
    },
    {
      accent: '#94C3F8',
      onAccent: '#082846',
      accentContainer: '#1D3A5A',
      onAccentContainer: '#C3DDFB',
    },
  ),
  plum: createAccent(
    'Plum',
    {
      accent: '#8A3F84',
      accentContainer: '#F5E3F3',
      onAccentContainer: '#682A63',
    },
    {
      accent: '#E9A6E1',
      onAccent: '#3B1037',
      accentContainer: '#4F2A4B',
      onAccentContainer: '#F6CFF1',
    },
  ),
  slate: createAccent(
    'Slate',
    {
      accent: '#46535F',
      accentContainer: '#E4E9ED',
      onAccentContainer: '#2E3942',
    },
    {
      accent: '#BAC8D4',
      onAccent: '#1A232B',
      accentContainer: '#343F49',
      onAccentContainer: '#D8E2EA',
    },
  ),
};
