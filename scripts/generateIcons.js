// Renders the bitmap icons of both native projects from src/assets/logo.svg.
import {readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {Resvg} from '@resvg/resvg-js';
import {PNG} from 'pngjs';

import {ROOT_DIRECTORY} from '../dev/paths';
import {LIGHT_PALETTE} from '../src/assets/palette';

const ANDROID_ICON_SIZES = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};
const PNG_COLOR_TYPE_RGB = 2;

const {header, onHeader} = LIGHT_PALETTE.colors;
const logo = readFileSync(
  path.join(ROOT_DIRECTORY, 'src/assets/logo.svg'),
  'utf8',
).replaceAll('currentColor', onHeader);

const drawIcon = cornerRadius => `
  <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96">
    <rect width="96" height="96" rx="${cornerRadius}" fill="${header}"/>
    <g transform="translate(15.36 15.36) scale(0.68)">${logo}</g>
  </svg>`;

const renderPng = (svg, size) =>
  new Resvg(svg, {fitTo: {mode: 'width', value: size}}).render().asPng();
const writeImage = (file, png) =>
  writeFileSync(path.join(ROOT_DIRECTORY, file), png);

for (const [density, size] of Object.entries(ANDROID_ICON_SIZES)) {
  writeImage(
    `android/app/src/main/res/mipmap-${density}/ic_launcher.png`,
    renderPng(drawIcon(22), size),
  );
}
// The App Store refuses an icon that has an alpha channel.
writeImage(
  'ios/Lanyard/Images.xcassets/AppIcon.appiconset/icon.png',
  PNG.sync.write(PNG.sync.read(renderPng(drawIcon(0), 1024)), {
    colorType: PNG_COLOR_TYPE_RGB,
  }),
);
writeImage(
  'ios/Lanyard/Images.xcassets/LaunchLogo.imageset/logo.png',
  renderPng(logo, 312),
);
