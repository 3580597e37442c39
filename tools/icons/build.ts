import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { PROJECT_DIRECTORY } from '../projectDirectory';
import { readIconVariants } from './variants';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Steplark/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [1, 2, 3];
const LAUNCH_ICON_SIZE = 96;

const variants = readIconVariants(
  path.join(PROJECT_DIRECTORY, 'assets/brand/app_icon.svg'),
);

const ANDROID_ICONS = [
  { type: 'mipmap', name: 'ic_launcher', size: 48, svg: variants.original },
  { type: 'mipmap', name: 'ic_launcher_round', size: 48, svg: variants.round },
  {
    type: 'mipmap',
    name: 'ic_launcher_foreground',
    size: 108,
    svg: variants.foreground,
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_monochrome',
    size: 108,
    svg: variants.monochrome,
  },
  {
    type: 'drawable',
    name: 'ic_notification',
    size: 24,
    svg: variants.notification,
  },
  {
    type: 'drawable',
    name: 'launch_icon',
    size: LAUNCH_ICON_SIZE,
    svg: variants.original,
  },
];

function renderSvg(svg: string, sizePixels: number): Sharp {
  return sharp(Buffer.from(svg)).resize(sizePixels, sizePixels);
}

async function writePng(image: Sharp, relativePath: string): Promise<void> {
  const outputPath = path.join(PROJECT_DIRECTORY, relativePath);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}

async function buildIcons(): Promise<void> {
  await writePng(
    renderSvg(variants.original, 192),
    'assets/brand/app_icon.png',
  );

  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    for (const { type, name, size, svg } of ANDROID_ICONS) {
      await writePng(
        renderSvg(svg, size * scale),
        `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`,
      );
    }
  }

  // Xcode derives every other size from this one. The App Store rejects an alpha channel.
  await writePng(
    renderSvg(variants.square, 1024).removeAlpha(),
    `${IOS_ASSETS}/AppIcon.appiconset/app_icon.png`,
  );
  for (const scale of IOS_SCALES) {
    await writePng(
      renderSvg(variants.original, LAUNCH_ICON_SIZE * scale),
      `${IOS_ASSETS}/LaunchIcon.imageset/launch_icon@${scale}x.png`,
    );
  }
}

void buildIcons();
