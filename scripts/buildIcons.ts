// Renders every launcher icon and launch image from src/assets/logo.svg.
import {mkdirSync} from 'node:fs';
import {dirname} from 'node:path';
import sharp, {type Sharp} from 'sharp';

const LOGO_PATH = 'src/assets/logo.svg';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const IOS_ASSET_CATALOG = 'ios/Shiwakefuda/Images.xcassets';

const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const IOS_SCALES = [2, 3];

const IOS_ICON_PIXELS = 1024;
const LAUNCH_IMAGE_POINTS = 112;
const LEGACY_ICON_POINTS = 44;
const LEGACY_MARGIN_POINTS = 2;
/** Launchers show the central 72 dp of an adaptive icon's 108 dp layers. */
const ADAPTIVE_ICON_POINTS = 72;
const ADAPTIVE_MARGIN_POINTS = 18;

const ROUNDED_SQUARE_RADIUS = '22%';
const CIRCLE_RADIUS = '50%';

const FOREGROUND_STYLESHEET = '#background {display: none}';
const LUMINANCE_MASK_STYLESHEET = `
  #background {fill: black}
  #back-card {fill: white}
  #front-card, #t-account, #entries {stroke: black}`;

function renderLogo(size: number, stylesheet?: string): Sharp {
  return sharp(LOGO_PATH, {svg: {stylesheet}}).resize(size, size);
}

function renderRoundedLogo(size: number, cornerRadius: string): Sharp {
  const mask = `<svg width="${size}" height="${size}"><rect width="100%" height="100%" rx="${cornerRadius}"/></svg>`;
  return renderLogo(size).composite([
    {input: Buffer.from(mask), blend: 'dest-in'},
  ]);
}

/** Android tints a monochrome icon, so only its alpha channel matters. */
async function renderMonochromeLogo(size: number): Promise<Sharp> {
  const alpha = await renderLogo(size, LUMINANCE_MASK_STYLESHEET)
    .extractChannel('red')
    .toBuffer();
  return sharp({
    create: {width: size, height: size, channels: 3, background: 'black'},
  }).joinChannel(alpha);
}

async function addMargin(image: Sharp, margin: number): Promise<Sharp> {
  // sharp orders the operations of one pipeline itself, so this starts another.
  return sharp(await image.png().toBuffer()).extend({
    top: margin,
    right: margin,
    bottom: margin,
    left: margin,
    background: 'transparent',
  });
}

async function writeImage(path: string, image: Sharp): Promise<void> {
  mkdirSync(dirname(path), {recursive: true});
  await image.png({compressionLevel: 9}).toFile(path);
  console.log(path);
}

async function writeAndroidImages(
  density: string,
  scale: number,
): Promise<void> {
  const legacySize = LEGACY_ICON_POINTS * scale;
  const adaptiveSize = ADAPTIVE_ICON_POINTS * scale;
  const icons: [name: string, image: Sharp, marginPoints: number][] = [
    [
      'ic_launcher',
      renderRoundedLogo(legacySize, ROUNDED_SQUARE_RADIUS),
      LEGACY_MARGIN_POINTS,
    ],
    [
      'ic_launcher_round',
      renderRoundedLogo(legacySize, CIRCLE_RADIUS),
      LEGACY_MARGIN_POINTS,
    ],
    [
      'ic_launcher_foreground',
      renderLogo(adaptiveSize, FOREGROUND_STYLESHEET),
      ADAPTIVE_MARGIN_POINTS,
    ],
    [
      'ic_launcher_monochrome',
      await renderMonochromeLogo(adaptiveSize),
      ADAPTIVE_MARGIN_POINTS,
    ],
  ];
  for (const [name, image, marginPoints] of icons) {
    await writeImage(
      `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}/${name}.png`,
      await addMargin(image, marginPoints * scale),
    );
  }
  await writeImage(
    `${ANDROID_RESOURCE_DIRECTORY}/drawable-${density}/launch_logo.png`,
    renderRoundedLogo(LAUNCH_IMAGE_POINTS * scale, ROUNDED_SQUARE_RADIUS),
  );
}

async function writeIosImages(): Promise<void> {
  // App Store Connect rejects an icon that has an alpha channel.
  await writeImage(
    `${IOS_ASSET_CATALOG}/AppIcon.appiconset/AppIcon.png`,
    renderLogo(IOS_ICON_PIXELS).removeAlpha(),
  );
  for (const scale of IOS_SCALES) {
    await writeImage(
      `${IOS_ASSET_CATALOG}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
      renderRoundedLogo(LAUNCH_IMAGE_POINTS * scale, ROUNDED_SQUARE_RADIUS),
    );
  }
}

async function buildIcons(): Promise<void> {
  await writeIosImages();
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    await writeAndroidImages(density, scale);
  }
}

buildIcons();
