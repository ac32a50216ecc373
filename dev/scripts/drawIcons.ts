// Regenerates the app icons in assets/. Run with `npm run icons`.
import sharp from 'sharp';

import { BRAND, GRADIENTS } from '@/constants/theme';

interface IconSpec {
  fileName: string;
  pixels: number;
  /** The share of the canvas that the mark occupies. */
  markScale: number;
  /** The corner radius of the background, as a percentage. Undefined means no background. */
  cornerRadius?: number;
  /** Android tints themed and notification icons, and uses only their alpha channel. */
  monochrome?: boolean;
}

const ICONS: IconSpec[] = [
  { fileName: 'icon.png', pixels: 1024, markScale: 0.66, cornerRadius: 0 },
  { fileName: 'adaptive-icon.png', pixels: 1024, markScale: 0.46 },
  { fileName: 'monochrome-icon.png', pixels: 1024, markScale: 0.46, monochrome: true },
  { fileName: 'notification-icon.png', pixels: 96, markScale: 1, monochrome: true },
  { fileName: 'splash-icon.png', pixels: 512, markScale: 0.8 },
  { fileName: 'favicon.png', pixels: 96, markScale: 0.78, cornerRadius: 22 },
];

/** A clipboard with a check mark above a signature line, on a 24-unit grid. */
function drawMark(clipboardColor: string): string {
  return `<g fill="none" stroke-linecap="round" stroke-linejoin="round">
    <g stroke="${clipboardColor}" stroke-width="1.6">
      <path d="M15.5 4H17a3 3 0 0 1 3 3v12a3 3 0 0 1-3 3H7a3 3 0 0 1-3-3V7a3 3 0 0 1 3-3h1.5"/>
      <rect x="8.5" y="2" width="7" height="4" rx="1.4"/>
    </g>
    <g stroke="${BRAND.onBrand}" stroke-width="1.4">
      <path d="M8.6 12.4l2.4 2.3 4.4-4.7M8.2 18h7.6"/>
    </g>
  </g>`;
}

function drawIcon({ pixels, markScale, cornerRadius, monochrome }: IconSpec): string {
  const [startColor, endColor] = GRADIENTS.button;
  const background = `<linearGradient id="fill" x2="1" y2="1">
      <stop stop-color="${startColor}"/><stop offset="1" stop-color="${endColor}"/>
    </linearGradient>
    <rect width="100" height="100" rx="${cornerRadius}" fill="url(#fill)"/>`;

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">
    ${cornerRadius === undefined ? '' : background}
    <g transform="translate(50 50) scale(${(markScale * 100) / 24}) translate(-12 -12)">
      ${drawMark(monochrome ? BRAND.onBrand : BRAND.gold)}
    </g>
  </svg>`;
}

for (const icon of ICONS) {
  await sharp(Buffer.from(drawIcon(icon)))
    .png()
    .toFile(`assets/${icon.fileName}`);
}
