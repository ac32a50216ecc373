// A camera that photographs a drawn test card, so that the preview needs no webcam.
import { useEffect, useImperativeHandle, useState } from 'react';

import { BRAND, CHART_COLORS } from '@/constants/theme';
import type { Camera, ViewfinderProps } from '@/services/phone/photoSources';

const CARD_WIDTH = 1500;
const CARD_HEIGHT = 2000;

/** Returns a data URI. The serial number gives every picture its own hash. */
function drawTestCard(): string {
  const canvas = document.createElement('canvas');
  canvas.width = CARD_WIDTH;
  canvas.height = CARD_HEIGHT;
  const context = canvas.getContext('2d');
  if (context === null) {
    throw new Error('The browser provides no 2d canvas context');
  }

  const colors = Object.values(CHART_COLORS);
  const barWidth = CARD_WIDTH / colors.length;
  for (const [index, color] of colors.entries()) {
    context.fillStyle = color;
    context.fillRect(index * barWidth, 0, barWidth, CARD_HEIGHT);
  }
  context.fillStyle = BRAND.onBrand;
  context.font = 'bold 110px sans-serif';
  context.textAlign = 'center';
  const serialNumber = crypto.randomUUID().slice(0, 6);
  context.fillText(`Test card ${serialNumber}`, CARD_WIDTH / 2, CARD_HEIGHT / 2);
  return canvas.toDataURL('image/jpeg');
}

function Viewfinder({ ref, onReady }: ViewfinderProps) {
  const [previewUri] = useState(drawTestCard);
  useImperativeHandle(ref, () => ({ takePicture: async () => drawTestCard() }));
  useEffect(() => onReady(), [onReady]);

  return (
    <img
      alt=""
      src={previewUri}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}

export const browserCamera: Camera = { requestPermission: async () => true, Viewfinder };
