// Draws the app icons and splash images as SVG, and renders them to PNG files in assets/.
import path from 'node:path';

import { launchChromium } from './browser/launchChromium';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets');
const CANVAS_SIZE = 1024;

/** The top and bottom colors of a vertical gradient. */
type Gradient = readonly [top: string, bottom: string];

interface MarkColors {
  person: Gradient;
  heart: Gradient;
}

interface IconImage {
  fileName: string;
  /** Transparent when omitted. */
  background?: Gradient;
  mark?: MarkColors;
  /** At 1, the mark spans about 60% of the canvas. */
  markScale?: number;
  shadowColor?: string;
}

const ACCENT_BACKGROUND: Gradient = ['#CF582C', '#A93A18'];
const ACCENT_SHADOW = '#5C1A05';
const MARK_ON_ACCENT: MarkColors = {
  person: ['#FFFFFF', '#FAF1E7'],
  heart: ['#FDDFCF', '#FBB99F'],
};
const MARK_ON_LIGHT: MarkColors = { person: ['#211C17', '#211C17'], heart: ['#CF582C', '#B8431F'] };
const MARK_ON_DARK: MarkColors = { person: ['#F5F0E9', '#F5F0E9'], heart: ['#F9A988', '#EE7F55'] };
const GRAY_MARK: MarkColors = { person: ['#FFFFFF', '#FFFFFF'], heart: ['#D9D9D9', '#A6A6A6'] };
const WHITE_MARK: MarkColors = { person: ['#FFFFFF', '#FFFFFF'], heart: ['#FFFFFF', '#FFFFFF'] };

/** A launcher shows the central 72 of an adaptive icon's 108 dp, often cropped to a circle. */
const ADAPTIVE_SCALE = 0.62;

const ICON_IMAGES: IconImage[] = [
  {
    fileName: 'icon.png',
    background: ACCENT_BACKGROUND,
    mark: MARK_ON_ACCENT,
    shadowColor: ACCENT_SHADOW,
  },
  // iOS draws its own background behind a dark icon, and colors a tinted icon by luminance.
  { fileName: 'icon-dark.png', mark: MARK_ON_DARK },
  { fileName: 'icon-tinted.png', background: ['#000000', '#000000'], mark: GRAY_MARK },
  { fileName: 'adaptive-icon-background.png', background: ACCENT_BACKGROUND },
  {
    fileName: 'adaptive-icon-foreground.png',
    mark: MARK_ON_ACCENT,
    markScale: ADAPTIVE_SCALE,
    shadowColor: ACCENT_SHADOW,
  },
  { fileName: 'adaptive-icon-monochrome.png', mark: WHITE_MARK, markScale: ADAPTIVE_SCALE },
  { fileName: 'notification-icon.png', mark: WHITE_MARK, markScale: 1.5 },
  { fileName: 'splash.png', mark: MARK_ON_LIGHT },
  { fileName: 'splash-dark.png', mark: MARK_ON_DARK },
];

function drawGradient(id: string, [top, bottom]: Gradient, halfHeight: number): string {
  return `<linearGradient id="${id}" gradientUnits="userSpaceOnUse"
      x1="0" x2="0" y1="${-halfHeight}" y2="${halfHeight}">
    <stop stop-color="${top}" /><stop offset="1" stop-color="${bottom}" />
  </linearGradient>`;
}

/** A letter K, centered on the origin: its stem is a person, and its arms are a heart. */
function drawMark({ person, heart }: MarkColors): string {
  return `${drawGradient('person', person, 270)}${drawGradient('heart', heart, 270)}
    <circle cx="-216" cy="-194" r="76" fill="url(#person)" />
    <rect x="-284" y="-88" width="136" height="358" rx="68" fill="url(#person)" />
    <path fill="url(#heart)" d="M-108 -28 L100 -236 A118 118 0 0 1 267 -69 L208 -10
      A14 14 0 0 0 208 10 L267 69 A118 118 0 0 1 100 236 L-108 28 A40 40 0 0 1 -108 -28 Z" />`;
}

function drawIcon({ background, mark, markScale = 1, shadowColor }: IconImage): string {
  const half = CANVAS_SIZE / 2;
  const backgroundLayer = background
    ? `${drawGradient('background', background, half)}
      <rect x="${-half}" y="${-half}" width="100%" height="100%" fill="url(#background)" />`
    : '';
  const filter = shadowColor ? `drop-shadow(0 14px 18px ${shadowColor}4D)` : 'none';
  const markLayer = mark
    ? `<g transform="scale(${markScale})" style="filter: ${filter}">${drawMark(mark)}</g>`
    : '';
  return `<svg viewBox="${-half} ${-half} ${CANVAS_SIZE} ${CANVAS_SIZE}" style="display: block">
    ${backgroundLayer}${markLayer}
  </svg>`;
}

async function generateIcons(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ viewport: { width: CANVAS_SIZE, height: CANVAS_SIZE } });
    for (const image of ICON_IMAGES) {
      await page.setContent(`<body style="margin: 0">${drawIcon(image)}</body>`);
      const outputPath = path.join(OUTPUT_DIRECTORY, image.fileName);
      await page.screenshot({ path: outputPath, omitBackground: true });
      console.log(`Wrote ${path.relative(process.cwd(), outputPath)}`);
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
