import { buildCreateInputs, buildPageInput, buildRecordInput } from './helpers';

const PERIOD = { firstDate: '2027-03-22', lastDate: '2027-03-30' };
const TIME_OFF_FIELDS = { ...PERIOD, startTime: '13:00', endTime: '12:00', note: 'Training' };

export const AVAILABILITY_SAMPLES = {
  'timeOff.list': () => ({ query: { ...buildPageInput().query, ...PERIOD } }),
  'timeOff.create': ({ timeOff, employee }) =>
    buildCreateInputs(timeOff, { ...TIME_OFF_FIELDS, userId: employee.user.id }),
  'timeOff.get': ({ timeOff }) => buildRecordInput(timeOff),
  'timeOff.update': ({ timeOff }) => buildRecordInput(timeOff, { ...TIME_OFF_FIELDS, revision: 1 }),
  'timeOff.delete': ({ timeOff }) => buildRecordInput(timeOff),
  'timeOff.addClosures': () => ({ body: { closures: [{ ...PERIOD, note: 'Easter' }] } }),
  'timeOff.getHolidays': () => ({ query: { region: '57' } }),
};
