// Dragging by mouse, pen or finger. The browser's own drag and drop ignores most touch screens.

/** A shorter movement is part of a click, or the trembling of a finger that is held. */
const MOUSE_TOLERANCE = 4;
const TOUCH_TOLERANCE = 10;
/** A finger scrolls, unless it first rests on what it drags. */
const HOLD_DURATION_MS = 250;
const SCROLL_MARGIN = 32;
const SCROLL_STEP = 10;

export interface Point {
  clientX: number;
  clientY: number;
}

export interface Drag {
  onMove: (point: Point) => void;
  /** Without `point`, the drag was cancelled. */
  onEnd: (point?: Point) => void;
}

function getScrollStep(position: number, start: number, end: number): number {
  const isNear = (distance: number) => distance >= 0 && distance < SCROLL_MARGIN;
  return (Number(isNear(end - position)) - Number(isNear(position - start))) * SCROLL_STEP;
}

function scrollNearEdge(container: HTMLElement, { clientX, clientY }: Point): void {
  const { left, right, top, bottom } = container.getBoundingClientRect();
  container.scrollBy(getScrollStep(clientX, left, right), getScrollStep(clientY, top, bottom));
}

/** Releasing the pointer over the element that it pressed would also click that element. */
function suppressClick(): void {
  const options = { capture: true, signal: AbortSignal.timeout(0) };
  window.addEventListener('click', (event) => event.stopPropagation(), options);
}

/**
 * Follows the pointer of `press` until it is released, and reports to `drag` once the press has
 * become one. `container` scrolls while the pointer is near its edges.
 */
export function trackDrag(press: PointerEvent, container: HTMLElement, drag: Drag): void {
  const controller = new AbortController();
  const options = { signal: controller.signal, passive: false };
  const isTouch = press.pointerType === 'touch';
  const holdTimer = isTouch ? setTimeout(startDrag, HOLD_DURATION_MS) : undefined;
  let point: Point = press;
  let isDragging = false;

  function followPointer(): void {
    if (!controller.signal.aborted) {
      scrollNearEdge(container, point);
      drag.onMove(point);
      requestAnimationFrame(followPointer);
    }
  }

  function startDrag(): void {
    isDragging = true;
    followPointer();
  }

  function endDrag(dropPoint?: Point): void {
    clearTimeout(holdTimer);
    controller.abort();
    if (isDragging) {
      suppressClick();
      drag.onEnd(dropPoint);
    }
  }

  function handlePointerMove(event: PointerEvent): void {
    point = event.isPrimary ? event : point;
    const distance = Math.hypot(point.clientX - press.clientX, point.clientY - press.clientY);
    if (!isDragging && isTouch && distance > TOUCH_TOLERANCE) {
      endDrag();
    } else if (!isDragging && !isTouch && distance > MOUSE_TOLERANCE) {
      startDrag();
    }
  }

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key === 'Escape') {
      event.preventDefault();
      endDrag();
    }
  }

  function preventWhileDragging(event: Event): void {
    if (isDragging) {
      event.preventDefault();
    }
  }

  window.addEventListener('pointermove', handlePointerMove, options);
  window.addEventListener(
    'pointerup',
    (event) => endDrag(event.isPrimary ? event : undefined),
    options,
  );
  window.addEventListener('pointercancel', () => endDrag(), options);
  window.addEventListener('keydown', handleKeyDown, options);
  window.addEventListener('touchmove', preventWhileDragging, options);
  window.addEventListener('contextmenu', preventWhileDragging, options);
}
