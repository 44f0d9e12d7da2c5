// Writes the icons and launch images of both platforms, from the mark and the palettes.
// Run from the repository root: npx tsx scripts/native/renderIcons.ts

import initializeCanvasKit from 'canvaskit-wasm';
import { writeFileSync } from 'node:fs';
import { DARK_PALETTE, LIGHT_PALETTE } from '@src/theme/palettes';
import { createVectorDrawable } from './createVectorDrawable';
import { readMark, type Mark } from './readMark';
import { renderPng, type PngOptions } from './renderPng';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_APP_ASSETS = 'ios/Dettoscope/Images.xcassets';
const IOS_SHARED_ASSETS = 'ios/Shared/Shared.xcassets';

/** The mark's share of the visible icon. */
const MARK_SIZE_RATIO = 0.75;
const IOS_MARK_SIZE_PT = 112;
/** An adaptive icon shows the central 72 dp of a 108 dp layer. */
const ADAPTIVE_LAYER_SIZE_DP = 108;
const ADAPTIVE_VISIBLE_SIZE_DP = 72;
const NOTIFICATION_SIZE_DP = 24;
/** Android 7 has no adaptive icons. */
const LEGACY_ICON_SIZES_PX = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};

function listPngs(mark: Mark): Map<string, PngOptions> {
  const pngs = new Map<string, PngOptions>();
  const foreground = { mark, sizeRatio: MARK_SIZE_RATIO };

  const palettes = { light: LIGHT_PALETTE, dark: DARK_PALETTE };
  for (const [scheme, palette] of Object.entries(palettes)) {
    const background = { palette, cornerRatio: 0 };
    pngs.set(`${IOS_APP_ASSETS}/AppIcon.appiconset/${scheme}.png`, {
      sizePx: 1024,
      background,
      foreground,
    });
    pngs.set(`${IOS_APP_ASSETS}/LaunchGradient.imageset/${scheme}.png`, {
      sizePx: 256,
      background,
    });
  }
  for (const scale of [2, 3]) {
    pngs.set(`${IOS_SHARED_ASSETS}/Mark.imageset/mark@${scale}x.png`, {
      sizePx: IOS_MARK_SIZE_PT * scale,
      foreground: { mark, sizeRatio: 1 },
    });
  }
  for (const [density, sizePx] of Object.entries(LEGACY_ICON_SIZES_PX)) {
    pngs.set(`${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`, {
      sizePx,
      background: { palette: LIGHT_PALETTE, cornerRatio: 0.5 },
      foreground,
    });
  }
  return pngs;
}

async function renderIcons(): Promise<void> {
  const skia = await initializeCanvasKit();
  const mark = readMark('assets/icon/mark.svg');

  for (const [path, options] of listPngs(mark)) {
    writeFileSync(path, renderPng(skia, options));
  }
  writeFileSync(
    `${ANDROID_RESOURCES}/drawable/ic_launcher_foreground.xml`,
    createVectorDrawable(
      mark,
      ADAPTIVE_LAYER_SIZE_DP,
      ADAPTIVE_VISIBLE_SIZE_DP * MARK_SIZE_RATIO,
    ),
  );
  writeFileSync(
    `${ANDROID_RESOURCES}/drawable/ic_notification.xml`,
    createVectorDrawable(mark, NOTIFICATION_SIZE_DP, NOTIFICATION_SIZE_DP),
  );
}

renderIcons();
