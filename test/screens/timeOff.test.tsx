import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { createTestCompany, launchSignedInApp } from './support/app';
import { pressControl } from './support/interactions';

test("the Week shows time off and closed days, from the company's first day", async () => {
  const { backend, user } = createTestCompany();
  const addTimeOff = (userId, date, note) =>
    backend.state.timeOff.push({
      id: randomUUID(),
      userId,
      note,
      firstDate: date,
      lastDate: date,
      startTime: null,
      endTime: null,
      revision: 1,
    });
  backend.state.company.weekStartsOn = 0;
  addTimeOff(user.id, '2027-03-07', 'Holiday');
  addTimeOff(null, '2027-03-12', 'Stocktaking');

  await launchSignedInApp(backend, user);
  await pressControl('Week', 'radio');

  expect(screen.getByText('Time off all day')).toBeOnTheScreen();
  expect(screen.getByText('The company is closed')).toBeOnTheScreen();
});
