// Writes the launcher icons, the launch logo and the native colours.
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import type { Page } from 'playwright-core';
import { darkTheme, lightTheme } from '../../src/styles/themes';
import type { Theme } from '../../src/styles/themes';
import { launchChromium } from '../preview/launch';
import { logoDrawable, logoSvg, monochromeDrawable } from './logoDrawings';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Traverz/Images.xcassets';
const ICON_GROUND = darkTheme.page;

/** Android 7 has no adaptive icons. */
const PIXELS = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };

function write(path: string, content: string | Buffer): void {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
}

async function drawIcon(page: Page, size: number, cornerPercent: number) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`
    <style>
      div { position: fixed; inset: 0; border-radius: ${cornerPercent}%; background: ${ICON_GROUND} }
      svg { position: fixed; left: 11%; top: 25%; width: 78%; height: auto }
    </style>
    <div>${logoSvg}</div>`);
  return page.screenshot({ omitBackground: cornerPercent > 0 });
}

function androidColors(theme: Theme): string {
  return `<!-- Made by npm run icons. -->
<resources>
    <color name="page">${theme.page}</color>
    <color name="accent">${theme.accent}</color>
    <color name="icon_ground">${ICON_GROUND}</color>
</resources>
`;
}

async function writeAndroid(page: Page): Promise<void> {
  write(`${ANDROID}/values/colors.xml`, androidColors(lightTheme));
  write(`${ANDROID}/values-night/colors.xml`, androidColors(darkTheme));
  write(`${ANDROID}/drawable/logo.xml`, logoDrawable);
  write(`${ANDROID}/drawable/logo_monochrome.xml`, monochromeDrawable);
  for (const [density, size] of Object.entries(PIXELS)) {
    const icon = await drawIcon(page, size, 20);
    write(`${ANDROID}/mipmap-${density}/ic_launcher.png`, icon);
  }
}

function writeAssetIndex(asset: string, content: object): void {
  const index = { ...content, info: { author: 'xcode', version: 1 } };
  write(`${IOS}/${asset}/Contents.json`, `${JSON.stringify(index, null, 2)}\n`);
}

function iosColor(hex: string) {
  const [red, green, blue] = [1, 3, 5].map(at => `0x${hex.slice(at, at + 2)}`);
  const components = { red, green, blue, alpha: '1.000' };
  return { idiom: 'universal', color: { 'color-space': 'srgb', components } };
}

async function writeIos(page: Page): Promise<void> {
  // iOS rounds the corners itself, and the App Store refuses transparency.
  write(`${IOS}/AppIcon.appiconset/icon.png`, await drawIcon(page, 1024, 0));
  writeAssetIndex('AppIcon.appiconset', {
    images: [
      {
        filename: 'icon.png',
        idiom: 'universal',
        platform: 'ios',
        size: '1024x1024',
      },
    ],
  });
  write(`${IOS}/Logo.imageset/logo.svg`, logoSvg);
  writeAssetIndex('Logo.imageset', {
    images: [{ filename: 'logo.svg', idiom: 'universal' }],
  });
  const appearances = [{ appearance: 'luminosity', value: 'dark' }];
  writeAssetIndex('Page.colorset', {
    colors: [
      iosColor(lightTheme.page),
      { ...iosColor(darkTheme.page), appearances },
    ],
  });
}

async function main(): Promise<void> {
  const browser = await launchChromium();
  const page = await browser.newPage();
  await writeAndroid(page);
  await writeIos(page);
  await browser.close();
}

main();
