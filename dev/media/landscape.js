import sharp from 'sharp';

const SCENES = {
  sunset: {
    sky: ['#F7B183', '#FBE8C8'],
    sun: '#FDEEDC',
    peaks: '#A9718A',
    hills: '#4E4566',
    sunX: 63,
  },
  lake: {
    sky: ['#7DB7E0', '#E3F2F7'],
    sun: '#FFFBE6',
    peaks: '#6F8FAF',
    hills: '#2F6F73',
    sunX: 24,
  },
  forest: {
    sky: ['#BFDDB8', '#F5F1D0'],
    sun: '#FFFDF0',
    peaks: '#6E9B74',
    hills: '#2E5440',
    sunX: 78,
  },
  night: {
    sky: ['#171C3D', '#5B4E87'],
    sun: '#F3EFD9',
    peaks: '#3A3563',
    hills: '#1C1B36',
    sunX: 40,
  },
};

export const SCENE_NAMES = Object.keys(SCENES);

const drawSvg = ({sky, sun, peaks, hills, sunX}, width, height) => `
  <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
       viewBox="0 0 100 64" preserveAspectRatio="xMidYMax slice">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${sky[0]}"/><stop offset="0.75" stop-color="${sky[1]}"/>
    </linearGradient>
    <rect width="100" height="64" fill="url(#sky)"/>
    <circle cx="${sunX}" cy="22" r="8" fill="${sun}"/>
    <path d="M0 45 23 22 40 39 53 29 72 44 84 35 100 45V64H0Z" fill="${peaks}"/>
    <path d="M0 55Q25 39 50 52T100 50V64H0Z" fill="${hills}"/>
  </svg>`;

/** Resolves with `{name, mime, bytes}` of a JPEG that shows one of SCENE_NAMES. */
export const drawLandscape = async (
  sceneName = 'sunset',
  {width = 1500, height = 960} = {},
) => ({
  name: `${sceneName}.jpg`,
  mime: 'image/jpeg',
  bytes: await sharp(Buffer.from(drawSvg(SCENES[sceneName], width, height)))
    .jpeg({quality: 92})
    .toBuffer(),
});
