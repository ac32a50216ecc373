import { expect, test } from 'vitest';

import { acceptPress } from '@/components/ui/repeatedPress';

const buildTap = (timestamp, pageY = 100) => ({ nativeEvent: { timestamp, pageX: 100, pageY } });
const buildClick = (detail) => ({ timeStamp: 0, nativeEvent: { detail, pageX: 100, pageY: 100 } });

test.each([
  ['a quick tap on what appeared under the finger', false, 'stop', buildTap(150)],
  ['a quick tap on the same action', true, 'start', buildTap(150)],
  ['a quick tap on the next row', true, 'stop', buildTap(150, 144)],
  ['a later tap on the same spot', true, 'stop', buildTap(600)],
  ['the second click of a double click', false, 'stop', buildClick(2)],
  ['a separate click, however quick', true, 'stop', buildClick(1)],
  ['Enter on a button', true, 'stop', buildClick(0)],
  ['Enter on a checkbox', true, 'stop', { timeStamp: 150, key: 'Enter' }],
  ['a press by screen reader', true, 'stop', { timeStamp: 150, nativeEvent: {} }],
])('%s is accepted: %s', (_description, isAccepted, actionId, event) => {
  acceptPress('start', buildClick(1));

  expect(acceptPress(actionId, event)).toBe(isAccepted);
});
