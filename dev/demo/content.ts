import type { TemplateField } from '@crewdocket/domain/schemas/template';

export const PROJECT_NAMES = [
  'Maintenance contracts',
  'Heat pump conversions',
  'Emergency call-outs',
] as const;

const [MAINTENANCE, CONVERSIONS, CALL_OUTS] = PROJECT_NAMES;

export const APPOINTMENTS = [
  {
    title: 'Yearly boiler service',
    project: MAINTENANCE,
    notes: '',
    workDone: 'Cleaned burner and heat exchanger, replaced the ignition electrode.',
  },
  {
    title: 'No hot water, second floor',
    project: CALL_OUTS,
    notes: 'Key at reception. The plant room is in the basement, with no signal.',
    workDone: 'Replaced diverter valve, bled the circuit and tested.',
  },
  {
    title: 'Heat pump install',
    project: CONVERSIONS,
    notes: 'The outdoor unit is already on site.',
    workDone: 'Mounted the outdoor unit and pressure-tested the pipework.',
  },
  {
    title: 'Gas safety check',
    project: MAINTENANCE,
    notes: '',
    workDone: 'Tightness test passed. All appliances are safe to use.',
  },
  {
    title: 'Replace circulation pump',
    project: CALL_OUTS,
    notes: 'Bring the 25-60 pump from the store.',
    workDone: 'Fitted a new pump, refilled the system and added inhibitor.',
  },
  {
    title: 'Flue inspection',
    project: MAINTENANCE,
    notes: 'A roof ladder is needed.',
    workDone: 'Inspected all joints and resealed the terminal.',
  },
] as const;

export const ACTIVITIES = [
  { title: 'Collect valves from supplier', priority: 'high', dayOffset: 0 },
  { title: 'Return hired drain camera', priority: 'normal', dayOffset: -1 },
  { title: 'Restock the van', priority: 'low', dayOffset: 2 },
  { title: 'Send photos to the insurer', priority: 'high', dayOffset: -2 },
  { title: 'Calibrate the flue gas analyser', priority: 'normal', dayOffset: 4 },
  { title: 'Measure up for new radiators', priority: 'normal', dayOffset: 3 },
  { title: 'Book the van service', priority: 'low', dayOffset: 5 },
] as const;

export const TEMPLATE_FIELDS: TemplateField[] = [
  { key: 'work_done', label: 'Work done', kind: 'longtext', required: true, options: [] },
  { key: 'pressure', label: 'Pressure (bar)', kind: 'number', required: true, options: [] },
  { key: 'solved', label: 'Solved?', kind: 'bool', required: true, options: [] },
  {
    key: 'appliance',
    label: 'Appliance',
    kind: 'choice',
    required: false,
    options: ['Gas boiler', 'Oil boiler', 'Heat pump'],
  },
  { key: 'next_service', label: 'Next service', kind: 'date', required: false, options: [] },
  { key: 'left_at', label: 'Left the site at', kind: 'time', required: false, options: [] },
  { key: 'photos', label: 'Photos', kind: 'photo', required: false, options: [] },
  { key: 'signed_by', label: 'Signed by', kind: 'text', required: false, options: [] },
  { key: 'signature', label: 'Client signature', kind: 'signature', required: true, options: [] },
];
