export const TYPOGRAPHY = {
  display: {fontSize: 36, lineHeight: 44, fontWeight: '700'},
  title: {fontSize: 26, lineHeight: 34, fontWeight: '700'},
  subtitle: {fontSize: 21, lineHeight: 28, fontWeight: '700'},
  heading: {fontSize: 18, lineHeight: 24, fontWeight: '500'},
  body: {fontSize: 16, lineHeight: 22},
  bodyStrong: {fontSize: 16, lineHeight: 22, fontWeight: '500'},
  secondary: {fontSize: 14, lineHeight: 20},
  secondaryStrong: {fontSize: 14, lineHeight: 20, fontWeight: '500'},
  caption: {fontSize: 12, lineHeight: 16},
  captionStrong: {fontSize: 12, lineHeight: 16, fontWeight: '500'},
  badge: {fontSize: 11, lineHeight: 16, fontWeight: '500'},
};

/** The largest `textScale` setting. */
export const MAX_TEXT_SCALE = 1.5;

/** The limit of `textScale` multiplied by the system's font scale. */
export const MAX_COMBINED_TEXT_SCALE = 2;
