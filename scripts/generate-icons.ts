import { join } from 'node:path';

import { chromium } from '@playwright/test';

import {
  CAPSULE_WIDTH,
  getCapsulePath,
  RING_VIEW_SIZE,
} from '@/components/shared/capsule-geometry';
import { darkColors, lightColors } from '@/design-system/tokens/semantic';
import { type NutrientKind, NUTRIENTS } from '@/domain/nutrients';

import { findChromiumPath } from '../e2e/support/chromium';

interface IconSpec {
  fileName: string;
  sizePixels: number;
  /** The diameter of the mark ÷ sizePixels. */
  markScale: number;
  colors: Record<NutrientKind, string>;
  /** Transparent when omitted. */
  backgroundColor?: string;
}

const OUTPUT_DIRECTORY = join(__dirname, '..', 'assets');
const APP_ICON_SCALE = 0.76;
// Launchers show the central 72 dp of an adaptive icon's 108 dp.
const ADAPTIVE_ICON_SCALE = APP_ICON_SCALE * (72 / 108);
// Android uses only the alpha channel of monochrome and notification icons.
const MASK_COLORS = { vitamin: 'white', mineral: 'white' };

const ICON_SPECS: IconSpec[] = [
  {
    fileName: 'icon.png',
    sizePixels: 1024,
    markScale: APP_ICON_SCALE,
    colors: lightColors,
    backgroundColor: lightColors.page,
  },
  { fileName: 'icon-dark.png', sizePixels: 1024, markScale: APP_ICON_SCALE, colors: darkColors },
  {
    fileName: 'adaptive-icon-foreground.png',
    sizePixels: 1024,
    markScale: ADAPTIVE_ICON_SCALE,
    colors: lightColors,
  },
  {
    fileName: 'adaptive-icon-monochrome.png',
    sizePixels: 1024,
    markScale: ADAPTIVE_ICON_SCALE,
    colors: MASK_COLORS,
  },
  { fileName: 'notification-icon.png', sizePixels: 96, markScale: 22 / 24, colors: MASK_COLORS },
  { fileName: 'splash.png', sizePixels: 1024, markScale: 1, colors: lightColors },
  { fileName: 'splash-dark.png', sizePixels: 1024, markScale: 1, colors: darkColors },
  { fileName: 'favicon.png', sizePixels: 96, markScale: 1, colors: lightColors },
];

function renderCapsules(kind: NutrientKind, color: string): string {
  const path = NUTRIENTS.filter((nutrient) => nutrient.kind === kind)
    .map((_, indexInKind) => getCapsulePath(kind, indexInKind, 1))
    .join('');
  return `<path d="${path}" stroke="${color}" stroke-width="${CAPSULE_WIDTH}" stroke-linecap="round"/>`;
}

function renderIconHtml({ markScale, colors, backgroundColor = 'transparent' }: IconSpec): string {
  const viewSize = RING_VIEW_SIZE / markScale;
  const viewOrigin = (RING_VIEW_SIZE - viewSize) / 2;
  return `<body style="margin: 0; background: ${backgroundColor}">
    <svg style="display: block" viewBox="${viewOrigin} ${viewOrigin} ${viewSize} ${viewSize}">
      ${renderCapsules('vitamin', colors.vitamin)}
      ${renderCapsules('mineral', colors.mineral)}
    </svg>
  </body>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  try {
    const page = await browser.newPage();
    for (const spec of ICON_SPECS) {
      await page.setViewportSize({ width: spec.sizePixels, height: spec.sizePixels });
      await page.setContent(renderIconHtml(spec));
      await page.screenshot({ path: join(OUTPUT_DIRECTORY, spec.fileName), omitBackground: true });
      console.log(`Wrote assets/${spec.fileName}`);
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
