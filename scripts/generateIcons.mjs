// Renders the launcher, notification and splash images from the SVG files in branding/.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const LOGO = 'branding/logo.svg';
const SILHOUETTE = 'branding/silhouette.svg';
const ICON_BACKGROUND = '#2F7A33';

/** The side of the SVG canvas, and the central squares that are cropped from it. */
const CANVAS_SIZE = 108;
const LAUNCHER_CROP_SIZE = 70;
const NOTIFICATION_CROP_SIZE = 56;

const IOS_CATALOG = 'ios/DugoutNotes/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const SPLASH_POINTS = 288;

const launcherIcon = {
  source: LOGO,
  cropSize: LAUNCHER_CROP_SIZE,
  background: ICON_BACKGROUND,
};

const androidImages = [
  { ...launcherIcon, type: 'mipmap', name: 'ic_launcher', points: 48 },
  { source: LOGO, type: 'mipmap', name: 'ic_launcher_foreground', points: 108 },
  {
    source: SILHOUETTE,
    type: 'mipmap',
    name: 'ic_launcher_monochrome',
    points: 108,
  },
  {
    source: SILHOUETTE,
    cropSize: NOTIFICATION_CROP_SIZE,
    type: 'drawable',
    name: 'ic_notification',
    points: 24,
  },
  {
    source: LOGO,
    type: 'drawable',
    name: 'splash_logo',
    points: SPLASH_POINTS,
  },
];

async function renderImage(
  { source, cropSize = CANVAS_SIZE, background },
  pixelSize,
  outputPath,
) {
  const canvasPixels = Math.round((pixelSize * CANVAS_SIZE) / cropSize);
  const margin = Math.floor((canvasPixels - pixelSize) / 2);
  const image = sharp(source).resize(canvasPixels, canvasPixels).extract({
    left: margin,
    top: margin,
    width: pixelSize,
    height: pixelSize,
  });
  await mkdir(path.dirname(outputPath), { recursive: true });
  // Flattening also removes the alpha channel, which the App Store rejects in an icon.
  await (background ? image.flatten({ background }) : image).toFile(outputPath);
}

await renderImage(
  launcherIcon,
  1024,
  `${IOS_CATALOG}/AppIcon.appiconset/AppIcon.png`,
);
for (const scale of [2, 3]) {
  await renderImage(
    { source: LOGO },
    SPLASH_POINTS * scale,
    `${IOS_CATALOG}/SplashLogo.imageset/SplashLogo@${scale}x.png`,
  );
}
for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  for (const image of androidImages) {
    await renderImage(
      image,
      image.points * scale,
      `${ANDROID_RESOURCES}/${image.type}-${density}/${image.name}.png`,
    );
  }
}
