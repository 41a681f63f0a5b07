/** The call screen is dark in both themes. */
export const CALL_COLORS = {
  gradientStart: '#5C2A1D',
  gradientEnd: '#151110',
  accept: '#1B8049',
  decline: '#D92D3A',
  control: 'rgba(255, 255, 255, 0.2)',
  controlBar: 'rgba(21, 17, 16, 0.88)',
  halo: 'rgba(255, 255, 255, 0.06)',
};
