import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';

import {DARK_PALETTE, LIGHT_PALETTE} from '../../src/assets/palette';
import {TRANSITION_MS} from '../../src/assets/spacing';
import {MAX_TEXT_SCALE} from '../../src/assets/typography';
import {PHONE_VIEWPORT, expect} from './fixtures';

const NARROW_VIEWPORT = {width: 320, height: 640};
const PALETTES = {light: LIGHT_PALETTE, dark: DARK_PALETTE};

/** Resolves once the app has rendered in `colorScheme`. */
const setColorScheme = async (page, colorScheme) => {
  const {background} = PALETTES[colorScheme].colors;
  const channels = Buffer.from(background.slice(1), 'hex');
  await page.emulateMedia({colorScheme});
  await expect(page.getByTestId('app')).toHaveCSS(
    'background-color',
    `rgb(${channels.join(', ')})`,
  );
};

const saveScreenshot = async (page, name) => {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(TRANSITION_MS + 100);
  await page.screenshot({
    path: path.join(process.env.SCREENSHOT_DIRECTORY, `${name}.png`),
    scale: 'css',
  });
};

const checkAccessibility = async (page, name) => {
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa'])
    .analyze();
  const findings = violations
    .filter(({impact}) => ['serious', 'critical'].includes(impact))
    .map(({id, nodes}) => `${id}: ${nodes[0].html.slice(0, 300)}`);
  expect.soft(findings, `accessibility of ${name}`).toEqual([]);
};

/**
 * Saves the current screen in both themes and checks it with axe. A main screen
 * is also saved at 320 points wide and at the largest text size.
 */
export const captureScreen = async (phone, name, {isMain = false} = {}) => {
  const {page} = phone;
  await saveScreenshot(page, `${name}-light`);
  await checkAccessibility(page, name);
  await setColorScheme(page, 'dark');
  await saveScreenshot(page, `${name}-dark`);
  await setColorScheme(page, 'light');
  if (isMain) {
    await page.setViewportSize(NARROW_VIEWPORT);
    await saveScreenshot(page, `${name}-narrow`);
    await page.setViewportSize(PHONE_VIEWPORT);
    await phone.updateSettings({textScale: MAX_TEXT_SCALE});
    await saveScreenshot(page, `${name}-large-text`);
    await phone.updateSettings({textScale: 1});
  }
};
