/** Draws the icons in assets/ from the emblem that the app itself shows. */
import { COLORS } from '../../src/constants/theme';
import { drawEmblem } from '../../src/lib/chart/emblem';
import { renderShape } from '../../src/lib/report/chartSvg';
import { launchBrowser } from '../browser';

const SIZE = 1024;
const EMBLEM_COLORS = {
  onSurface: '#FFFFFF',
  humidityLine: COLORS.dark.primary,
  currentPoint: COLORS.dark.currentPoint,
};
const BACKGROUND = `background: linear-gradient(150deg, ${COLORS.light.primary}, #07434B)`;

const ICONS = [
  { path: 'assets/icon.png', style: BACKGROUND, margin: 0 },
  { path: 'assets/splash-icon.png', style: `${BACKGROUND}; border-radius: 50%`, margin: 0 },
  // Android shows only the middle two thirds of an adaptive icon.
  { path: 'assets/adaptive-icon.png', style: '', margin: SIZE / 4 },
];

async function drawIcons(): Promise<void> {
  const browser = await launchBrowser();
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  const shapes = drawEmblem(SIZE, EMBLEM_COLORS)
    .map((shape) => renderShape(shape).markup)
    .join('');
  for (const { path, style, margin } of ICONS) {
    const viewBox = [-margin, -margin, SIZE + 2 * margin, SIZE + 2 * margin].join(' ');
    await page.setContent(
      `<body style="margin: 0"><svg viewBox="${viewBox}" style="display: block; ${style}">${shapes}</svg>`,
    );
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
