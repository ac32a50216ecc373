import { chunk } from 'es-toolkit/array/chunk';

import type { Signature } from '../schemas/report';

/** Keeps a dot or a short stroke from being magnified to fill its frame. */
const MIN_VIEW_BOX_SIZE = 120;
const STROKE_WIDTH_RATIO = 1 / 110;
const MARGIN_RATIO = 1 / 25;

/** In canvas points. A finger moves less than this during a tap. */
const MIN_STROKE_REACH = 20;

/** False for a signature of nothing but dots. */
export function hasRealStroke(signature: Signature | null): boolean {
  return (signature?.strokes ?? []).some(([startX = 0, startY = 0, ...coordinates]) =>
    chunk(coordinates, 2).some(
      ([x = 0, y = 0]) => Math.hypot(x - startX, y - startY) >= MIN_STROKE_REACH,
    ),
  );
}

function buildStrokePath(stroke: number[]): string {
  const points = chunk(stroke, 2).map((point) => point.join(' '));
  // The first point is repeated, so that a stroke of one point is drawn as a dot.
  return points.length === 0 ? '' : `M${points[0]}L${points.join(' ')}`;
}

/** SVG path data in canvas coordinates. Draw it unfilled, with round caps and joins. */
export function buildSignaturePath({ strokes }: Pick<Signature, 'strokes'>): string {
  return strokes.map(buildStrokePath).join('');
}

function measureAxis(coordinates: number[]) {
  const min = coordinates.length === 0 ? 0 : Math.min(...coordinates);
  const max = coordinates.length === 0 ? 0 : Math.max(...coordinates);
  return { centre: (min + max) / 2, size: Math.max(max - min, MIN_VIEW_BOX_SIZE) };
}

function measureStrokes({ strokes }: Signature) {
  const coordinates = strokes.flat();
  return {
    x: measureAxis(coordinates.filter((_coordinate, index) => index % 2 === 0)),
    y: measureAxis(coordinates.filter((_coordinate, index) => index % 2 === 1)),
  };
}

/** The SVG `viewBox` that crops the canvas to the strokes, and a proportional stroke width. */
export function getSignatureViewport(signature: Signature) {
  const { x, y } = measureStrokes(signature);
  const longEdge = Math.max(x.size, y.size);
  const width = x.size + 2 * longEdge * MARGIN_RATIO;
  const height = y.size + 2 * longEdge * MARGIN_RATIO;
  const viewBox = [x.centre - width / 2, y.centre - height / 2, width, height];
  return { viewBox: viewBox.map(Math.round).join(' '), strokeWidth: longEdge * STROKE_WIDTH_RATIO };
}

/** Centres the strokes on a canvas of another size, scaling them down only if needed. */
export function resizeSignature(signature: Signature, width: number, height: number): Signature {
  if (width === signature.width && height === signature.height) {
    return signature;
  }
  const { x, y } = measureStrokes(signature);
  const scale = Math.min(1, width / x.size, height / y.size);

  function projectCoordinate(coordinate: number, index: number): number {
    const [strokesCentre, canvasSize] = index % 2 === 0 ? [x.centre, width] : [y.centre, height];
    return Math.round((coordinate - strokesCentre) * scale + canvasSize / 2);
  }
  return {
    width,
    height,
    strokes: signature.strokes.map((stroke) => stroke.map(projectCoordinate)),
  };
}
