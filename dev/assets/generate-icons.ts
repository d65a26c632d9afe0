// Draws the app's mark, a fern frond whose stem is a tick, and renders every icon from it.
// Usage: npx tsx dev/assets/generate-icons.ts
import path from 'node:path';

import { chromium } from '@playwright/test';

import { getColors } from '@/theme/palettes';
import { launchOptions } from '@test/browser/support/chromium';

type IconFile = {
  file: string;
  size: number;
  markScale: number;
  color: string;
  background?: string;
  cornerRadius?: number;
};

const APP_DIRECTORY = path.join(__dirname, '../../apps/mobile');
const { accent, onAccent } = getColors('fern', 'light');
const FILLED = { color: onAccent, background: accent };

const ICON_FILES: IconFile[] = [
  { file: 'assets/images/icon.png', size: 1024, markScale: 0.78, ...FILLED },
  { file: 'assets/images/adaptive-icon.png', size: 1024, markScale: 0.52, color: onAccent },
  { file: 'assets/images/splash-icon.png', size: 512, markScale: 0.7, color: accent },
  {
    file: 'assets/images/splash-icon-dark.png',
    size: 512,
    markScale: 0.7,
    color: getColors('fern', 'dark').accent,
  },
  { file: 'assets/images/notification-icon.png', size: 96, markScale: 1, color: onAccent },
  { file: 'assets/images/favicon.png', size: 96, markScale: 0.86, cornerRadius: 22, ...FILLED },
  { file: 'public/icons/icon-192.png', size: 192, markScale: 0.78, cornerRadius: 22, ...FILLED },
  { file: 'public/icons/icon-512.png', size: 512, markScale: 0.78, cornerRadius: 22, ...FILLED },
  { file: 'public/icons/maskable-512.png', size: 512, markScale: 0.66, ...FILLED },
];

const LEAFLET_LENGTHS = [21, 20, 17.5, 14.5, 11];
const LEAFLET_OFFSETS = [19, 31, 42, 52, 60.5];

function drawLeaflet(offset: number, angle: number, length: number): string {
  const width = length * 0.34;
  const outline = `M0 0Q${length * 0.5} ${-width} ${length} 0Q${length * 0.5} ${width} 0 0Z`;
  return `<path transform="translate(${offset}) rotate(${angle})" d="${outline}"/>`;
}

/** Draws in a 100 x 100 box. The frond lies along the x axis of the rotated group. */
function drawMark(color: string): string {
  const leaflets = LEAFLET_OFFSETS.flatMap((offset, index) =>
    [-54, 54].map((angle) => drawLeaflet(offset, angle, LEAFLET_LENGTHS[index] ?? 0)),
  );
  return `<g transform="translate(35 83) rotate(-52)" fill="${color}">
    <path d="M0 -3.4L68 -0.7V0.7L0 3.4Z"/>
    <path d="M-3 -29L0 0" stroke="${color}" stroke-width="6.8" stroke-linecap="round"/>
    ${leaflets.join('')}${drawLeaflet(66, 0, 17)}
  </g>`;
}

function drawIcon({ markScale, color, background = 'none', cornerRadius = 0 }: IconFile): string {
  return `<svg viewBox="0 0 100 100" style="position:fixed;inset:0">
    <rect width="100" height="100" rx="${cornerRadius}" fill="${background}"/>
    <g transform="translate(50 50) scale(${markScale}) translate(-50 -52)">${drawMark(color)}</g>
  </svg>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage();
  for (const icon of ICON_FILES) {
    await page.setViewportSize({ width: icon.size, height: icon.size });
    await page.setContent(drawIcon(icon));
    await page.screenshot({ path: path.join(APP_DIRECTORY, icon.file), omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
