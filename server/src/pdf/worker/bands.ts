// Content is measured into full-width bands first, so that page breaks are chosen before drawing.

import { sumBy } from 'es-toolkit/math/sumBy';

/** A horizontal slice of a page, which no page break divides. */
export interface Band {
  height: number;
  draw: (top: number) => void;
  /** Forbids a page break after this band, unless the bands that it joins exceed half a page. */
  keepWithNext?: boolean;
  /** How much of the preceding content must share this band's page. */
  leadInHeight?: number;
  /** Repeated above this band when it starts a page. */
  header?: Band[];
  /** A lower version, used where that saves a page. */
  compact?: Band;
}

function measureBands(bands: Band[]): number {
  return sumBy(bands, ({ height }) => height);
}

export function drawBands(bands: Band[], top: number): void {
  let y = top;
  for (const band of bands) {
    band.draw(y);
    y += band.height;
  }
}

export function createGap(height: number): Band {
  return { height, keepWithNext: true, draw: () => undefined };
}

export function stackBands(bands: Band[]): Band {
  return { height: measureBands(bands), draw: (top) => drawBands(bands, top) };
}

/** For bands that draw in different columns. They share their top edge. */
export function overlayBands(bands: Band[]): Band {
  return {
    height: Math.max(0, ...bands.map(({ height }) => height)),
    draw: (top) => bands.forEach((band) => band.draw(top)),
  };
}

/** Splits `bands` into the runs that must each stay on one page. */
function groupBands(bands: Band[]): Band[][] {
  const groups: Band[][] = [];
  for (const band of bands) {
    const group = groups.at(-1)?.at(-1)?.keepWithNext ? (groups.pop() ?? []) : [];
    while (groups.length > 0 && measureBands(group) < (band.leadInHeight ?? 0)) {
      group.unshift(...(groups.pop() ?? []));
    }
    groups.push([...group, band]);
  }
  return groups;
}

/** Moving a tall group would leave much of a page empty, which only a lead-in is worth. */
function isTooTallToMove(group: Band[], pageHeight: number): boolean {
  const hasLeadIn = group.some(({ leadInHeight }) => leadInHeight !== undefined);
  const maxHeight = hasLeadIn ? pageHeight - measureBands(group[0]?.header ?? []) : pageHeight / 2;
  return measureBands(group) > maxHeight;
}

function fillPages(bands: Band[], pageHeight: number): Band[][] {
  const groups = groupBands(bands).flatMap((group) =>
    isTooTallToMove(group, pageHeight) ? group.map((band) => [band]) : [group],
  );
  let page: Band[] = [];
  const pages = [page];
  for (const group of groups) {
    if (measureBands(page) + measureBands(group) > pageHeight) {
      page = [...(group[0]?.header ?? [])];
      pages.push(page);
    }
    page.push(...group);
  }
  return pages;
}

export function paginateBands(bands: Band[], pageHeight: number): Band[][] {
  const pages = fillPages(bands, pageHeight);
  const compactPages = fillPages(
    bands.map((band) => band.compact ?? band),
    pageHeight,
  );
  return compactPages.length < pages.length ? compactPages : pages;
}
