// The first press of a double press often replaces the control: a screen opens, a row goes, a label
// changes. The second press must not act on whatever is under the finger by then.

/** The longest interval and distance between the two taps of a double tap. */
const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_RADIUS = 24;

/** A touch on a phone or a click in a browser. A screen reader may supply no position. */
interface NativePressEvent {
  pageX?: number;
  pageY?: number;
  timestamp?: number;
  detail?: number;
  pointerType?: string;
}

interface PressEvent {
  timeStamp: number;
  /** Absent for Enter on a checkbox or a radio, where react-native-web passes the DOM's own event. */
  nativeEvent?: NativePressEvent;
}

interface Press {
  actionId: string;
  timeStamp: number;
  x: number;
  y: number;
}

let previousPress: Press | undefined;

function continuesGesture(event: NativePressEvent, press: Press, previous: Press): boolean {
  const { detail: clickCount, pointerType } = event;
  // A browser counts the clicks of a mouse itself, by the user's own double-click setting.
  if (clickCount !== undefined && pointerType !== 'touch') {
    return clickCount > 1;
  }
  return (
    press.timeStamp - previous.timeStamp < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(press.x - previous.x, press.y - previous.y) < DOUBLE_TAP_RADIUS
  );
}

/**
 * Records a press and returns true, unless it continues the previous press and would do something
 * else. `actionId` identifies a control with its current meaning, so "Next week" can be repeated.
 */
export function acceptPress(actionId: string, event: PressEvent | undefined): boolean {
  if (event?.nativeEvent === undefined) {
    return true;
  }
  const { pageX = NaN, pageY = NaN, timestamp = event.timeStamp } = event.nativeEvent;
  const press = { actionId, timeStamp: timestamp, x: pageX, y: pageY };
  if (
    previousPress &&
    previousPress.actionId !== actionId &&
    continuesGesture(event.nativeEvent, press, previousPress)
  ) {
    return false;
  }
  previousPress = press;
  return true;
}
