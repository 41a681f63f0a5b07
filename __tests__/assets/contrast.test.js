import {ACCENTS} from '../../src/assets/accents';
import {createTheme} from '../../src/views/theme/createTheme';

const TEXT_ON_FILL = [
  ['onHeader', 'header'],
  ['onAccent', 'accent'],
  ['accent', 'background'],
  ['accent', 'surface'],
  ['textSecondary', 'background'],
  ['text', 'outgoingBubble'],
  ['outgoingTextSecondary', 'outgoingBubble'],
];

/** Relative luminance, as WCAG 2 defines it. */
const getLuminance = hex => {
  const [red, green, blue] = [...Buffer.from(hex.slice(1), 'hex')]
    .map(channel => channel / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrast = ({text, fill}) => {
  const luminances = [text, fill].map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
};

describe.each(['light', 'dark'])('in the %s theme', scheme => {
  test.each(Object.keys(ACCENTS))(
    'text has a contrast of at least 4.5 with the %s accent',
    accentColor => {
      const {colors, tones} = createTheme({
        isDark: scheme === 'dark',
        accentColor,
        textScale: 1,
      });
      const pairs = [
        ...TEXT_ON_FILL.map(([text, fill]) => ({
          text: colors[text],
          fill: colors[fill],
        })),
        ...Object.values(tones),
      ];

      expect(pairs.filter(pair => getContrast(pair) < 4.5)).toEqual([]);
    },
  );
});
