import sharp from 'sharp';

export const EXIF_ORIENTATIONS = [1, 2, 3, 4, 5, 6, 7, 8];
export const UPRIGHT_PHOTO = {
  width: 64,
  height: 32,
  isTopLeftWhite: true,
  hasExif: false,
};

// The stored corner that each EXIF orientation displays at the top left.
const MARKED_CORNERS = [
  'northwest',
  'northeast',
  'southeast',
  'southwest',
  'northwest',
  'southwest',
  'southeast',
  'northeast',
];
const GPS_TAGS = {
  GPSLatitudeRef: 'N',
  GPSLatitude: '46/1 33/1 30/1',
  GPSLongitudeRef: 'E',
  GPSLongitude: '7/1 50/1 7/1',
};

const createRectangle = (width, height, background) => ({
  create: {width, height, background, channels: 3},
});

/** A geotagged JPEG, stored in `orientation`, that displays as black with a white top left corner. */
export const createCameraPhoto = async orientation => {
  const {width, height} = UPRIGHT_PHOTO;
  const storedSize = orientation <= 4 ? [width, height] : [height, width];
  return {
    name: `IMG_000${orientation}.jpg`,
    mime: 'image/jpeg',
    bytes: await sharp(createRectangle(...storedSize, 'black'))
      .composite([
        {
          input: createRectangle(16, 16, 'white'),
          gravity: MARKED_CORNERS[orientation - 1],
        },
      ])
      .withExif({IFD3: GPS_TAGS})
      .withMetadata({orientation})
      .jpeg()
      .toBuffer(),
  };
};

/** Describes the stored pixels, with the fields of UPRIGHT_PHOTO. */
export const inspectPhoto = async bytes => {
  const {width, height, exif} = await sharp(bytes).metadata();
  const [firstChannel] = await sharp(bytes).raw().toBuffer();
  return {
    width,
    height,
    isTopLeftWhite: firstChannel > 200,
    hasExif: Boolean(exif),
  };
};

/** Resolves with the pixels in base64, after the orientation and the colour profile are applied. */
export const renderPixels = async bytes =>
  (await sharp(bytes).autoOrient().raw().toBuffer()).toString('base64');
