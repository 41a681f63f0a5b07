import {ACCENTS} from '../../assets/accents';
import {DARK_PALETTE, FIXED_COLORS, LIGHT_PALETTE} from '../../assets/palette';
import {MAX_COMBINED_TEXT_SCALE, TYPOGRAPHY} from '../../assets/typography';

const scaleTypography = textScale =>
  Object.fromEntries(
    Object.entries(TYPOGRAPHY).map(([name, style]) => [
      name,
      {
        ...style,
        fontSize: Math.round(style.fontSize * textScale),
        lineHeight: Math.round(style.lineHeight * textScale),
      },
    ]),
  );

export const createTheme = ({isDark, accentColor, textScale}) => {
  const {colors: baseColors, tones} = isDark ? DARK_PALETTE : LIGHT_PALETTE;
  const colors = {
    ...baseColors,
    ...ACCENTS[accentColor]?.[isDark ? 'dark' : 'light'],
  };
  return {
    isDark,
    textScale,
    maxFontSizeMultiplier: MAX_COMBINED_TEXT_SCALE / textScale,
    colors: {...colors, ...FIXED_COLORS},
    tones: {
      ...tones,
      accent: {text: colors.onAccentContainer, fill: colors.accentContainer},
      neutral: {text: colors.textSecondary, fill: colors.divider},
      success: tones.lan,
      notice: tones.direct,
      warning: tones.queued,
    },
    typography: scaleTypography(textScale),
  };
};
