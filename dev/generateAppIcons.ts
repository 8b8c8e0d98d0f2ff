import fs from 'node:fs';

import sharp, { type Sharp } from 'sharp';

import { colors } from '../theme/tokens.json';

const LOGO_PATH = 'assets/branding/logo.svg';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ICON_SET = 'ios/Degchi/Images.xcassets/AppIcon.appiconset';
const androidDensities = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const logoShapes = fs.readFileSync(LOGO_PATH, 'utf8').replace(/<\/?svg[^>]*>/g, '');

/** Draws the logo, tilted as on Welcome, at `logoScale` of the icon's width. */
function drawIcon(size: number, logoScale: number, cornerRadius?: number): Sharp {
  const background =
    cornerRadius === undefined
      ? ''
      : `<rect width="100" height="100" rx="${cornerRadius}" fill="${colors.light['primary-muted']}"/>`;
  const transform = `translate(50 50) rotate(-25) scale(${logoScale}) translate(-50 -50)`;
  const content = `${background}<g transform="${transform}">${logoShapes}</g>`;
  return sharp(
    Buffer.from(`<svg viewBox="0 0 100 100" width="${size}" height="${size}">${content}</svg>`),
  );
}

async function generateAppIcons(): Promise<void> {
  for (const [density, scale] of Object.entries(androidDensities)) {
    const directory = `${ANDROID_RESOURCES}/mipmap-${density}`;
    await drawIcon(48 * scale, 0.86, 22).toFile(`${directory}/ic_launcher.png`);
    // A launcher's mask is only guaranteed to keep the middle 66 of 108 dp.
    await drawIcon(108 * scale, 0.58).toFile(`${directory}/ic_launcher_foreground.png`);
  }

  const iconSet: { images: { filename: string; size: string; scale: string }[] } = JSON.parse(
    fs.readFileSync(`${IOS_ICON_SET}/Contents.json`, 'utf8'),
  );
  for (const { filename, size, scale } of iconSet.images) {
    // The App Store refuses an icon with an alpha channel.
    await drawIcon(parseFloat(size) * parseFloat(scale), 0.86, 0)
      .removeAlpha()
      .toFile(`${IOS_ICON_SET}/${filename}`);
  }
}

generateAppIcons();
