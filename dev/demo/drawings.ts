import type { Signature } from '@crewdocket/domain/schemas/report';
import { range } from 'es-toolkit';
import sharp from 'sharp';

/** Loops that shrink from left to right, like handwriting. */
export function drawSignature(variant: number): Signature {
  const frequency = 0.24 + (variant % 4) * 0.03;
  const stroke = range(130).flatMap((step) => {
    const amplitude = 50 * Math.exp(-step / 55);
    const x = 50 + step * 2.2 + amplitude * 0.45 * Math.cos(step * frequency);
    const y = 75 + amplitude * Math.sin(step * frequency);
    return [Math.round(x), Math.round(y)];
  });
  return { width: 400, height: 150, strokes: [stroke] };
}

/** A JPEG of a pressure gauge that reads `pressureBar`. */
export function drawGaugePhoto(pressureBar: number): Promise<Buffer> {
  const ticks = range(9).map(
    (index) => `<path d="M600 235v36" transform="rotate(${index * 30 - 120} 600 420)"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
    <rect width="1200" height="900" fill="lightslategray"/>
    <path d="M0 780h1200M600 780V600" stroke="peru" stroke-width="80"/>
    <circle cx="600" cy="420" r="220" fill="white" stroke="darkslategray" stroke-width="30"/>
    <g stroke="darkslategray" stroke-width="8">${ticks.join('')}</g>
    <path d="M600 440V270" stroke="firebrick" stroke-width="14" stroke-linecap="round"
      transform="rotate(${pressureBar * 60 - 120} 600 420)"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

/** A PNG of a plant room with two boilers, a cylinder and their pipes. */
export function drawFloorPlan(): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" fill="none">
    <rect width="1200" height="900" fill="white"/>
    <path d="M300 800H100V100h1000v700H460" stroke="darkslategray" stroke-width="20"/>
    <path d="M300 800V640a160 160 0 0 1 160 160" stroke="darkslategray" stroke-width="4"/>
    <g stroke="darkslategray" stroke-width="8" fill="gainsboro">
      <path d="M180 140h180v160H180zM420 140h180v160H420z"/>
      <circle cx="920" cy="580" r="120"/>
    </g>
    <path d="M310 300v100h610v60M550 300v100" stroke="firebrick" stroke-width="10"/>
    <path d="M230 300v260h570M470 300v260" stroke="steelblue" stroke-width="10"/>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

/** A PNG of a flame on a green tile. */
export function drawLogo(): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="240" height="240">
    <rect width="240" height="240" rx="48" fill="darkgreen"/>
    <path d="M124 36c6 44 52 62 52 112a56 56 0 0 1-112 0c0-44 44-62 60-112z" fill="white"/>
    <path d="M120 124c10 22 26 30 26 52a26 26 0 0 1-52 0c0-22 16-30 26-52z" fill="orange"/>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
