import {readFileSync} from 'node:fs';
import sharp from 'sharp';
import {lightTheme} from '@constants/theme';

const {brand, onAccent} = lightTheme.colors;
const [, LOGO_PATH_DATA] = readFileSync(
  'dev/branding/hard-hat.svg',
  'utf8',
).match(/ d="(.+?)"/);
const LOGO_SIZE = 24;

const ANDROID_DIRECTORY = 'android/app/src/main/res';
const IOS_DIRECTORY = 'ios/Feltvern/Images.xcassets/AppIcon.appiconset';

const PIXELS_PER_DP = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const APP_ICON = {color: onAccent, background: brand, logoScale: 0.82};

const ANDROID_ICONS = [
  {
    ...APP_ICON,
    type: 'mipmap',
    name: 'ic_launcher',
    sizeDp: 48,
    cornerRadius: '18%',
  },
  {
    ...APP_ICON,
    type: 'mipmap',
    name: 'ic_launcher_round',
    sizeDp: 48,
    cornerRadius: '50%',
  },
  // A launcher shows the central 72 dp of an adaptive icon.
  {
    type: 'mipmap',
    name: 'ic_launcher_foreground',
    sizeDp: 108,
    color: onAccent,
    logoScale: (APP_ICON.logoScale * 72) / 108,
  },
  {
    type: 'drawable',
    name: 'ic_notification',
    sizeDp: 24,
    color: 'white',
    logoScale: 1.1,
  },
];

// Xcode derives every other size from these.
const IOS_ICONS = {
  light: APP_ICON,
  dark: {...APP_ICON, color: brand, background: onAccent},
  tinted: {...APP_ICON, color: 'white', background: 'black'},
};

function drawIcon(
  {color, background = 'none', logoScale, cornerRadius = 0},
  sizePx,
) {
  const logoSizePx = sizePx * logoScale;
  const marginPx = (sizePx - logoSizePx) / 2;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}">
      <rect width="100%" height="100%" rx="${cornerRadius}" fill="${background}"/>
      <path d="${LOGO_PATH_DATA}" fill="${color}"
        transform="translate(${marginPx} ${marginPx}) scale(${logoSizePx / LOGO_SIZE})"/>
    </svg>`;
  return sharp(Buffer.from(svg));
}

async function generateIcons() {
  for (const [density, pixelsPerDp] of Object.entries(PIXELS_PER_DP)) {
    for (const icon of ANDROID_ICONS) {
      await drawIcon(icon, icon.sizeDp * pixelsPerDp).toFile(
        `${ANDROID_DIRECTORY}/${icon.type}-${density}/${icon.name}.png`,
      );
    }
  }
  for (const [name, icon] of Object.entries(IOS_ICONS)) {
    // The App Store rejects an icon with an alpha channel.
    await drawIcon(icon, 1024)
      .removeAlpha()
      .toFile(`${IOS_DIRECTORY}/${name}.png`);
  }
}

generateIcons();
