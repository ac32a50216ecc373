import {
  defineField,
  defineSignOff,
  MATERIALS_AND_PHOTOS,
  MODEL,
  PHOTOS,
  SERIAL_NUMBER,
  SIGN_OFF,
  WORK_DONE,
  type StarterTemplate,
} from './fields';

export const HEATING_SERVICE: StarterTemplate = {
  name: 'Heating service',
  description: 'Flue gas readings, safety checks and materials',
  durationMinutes: 90,
  fields: [
    WORK_DONE,
    defineField('section', 'readings_section', 'Appliance and readings', {
      instructions: 'Take the flue gas readings at full load, once the appliance is warm.',
    }),
    MODEL,
    SERIAL_NUMBER,
    defineField('number', 'year_built', 'Year built', { min: 1900, max: 2199 }),
    defineField('number', 'pressure', 'Pressure', {
      required: true,
      unit: 'bar',
      min: 0,
      max: 10,
      normalMin: 1,
      normalMax: 2.5,
    }),
    defineField('number', 'co', 'CO', { required: true, unit: 'ppm', min: 0, normalMax: 200 }),
    defineField('number', 'co2', 'CO2', { unit: '%', min: 0, max: 21 }),
    defineField('section', 'checks_section', 'Checks'),
    defineField('checklist', 'checks', 'Carried out', {
      options: [
        'Burner cleaned',
        'Flue joints sound',
        'Condensate trap emptied',
        'Tightness test passed',
        'Ventilation clear',
        'Controls working',
      ],
    }),
    defineField('bool', 'is_safe', 'Safe to use?', { required: true, flaggedAnswers: [false] }),
    defineField('text', 'safety_action', 'Action taken to make it safe', {
      required: true,
      condition: { key: 'is_safe', answers: [false] },
    }),
    ...MATERIALS_AND_PHOTOS,
    ...SIGN_OFF,
  ],
};

export const ELECTRICAL_CHECK: StarterTemplate = {
  name: 'Electrical check',
  description: 'Supply readings, a row for each circuit, and a verdict',
  durationMinutes: 120,
  fields: [
    defineField('section', 'supply_section', 'Supply', {
      instructions: 'Isolate and prove dead before you open the board.',
    }),
    defineField('text', 'board_location', 'Location of the board'),
    defineField('number', 'voltage', 'Voltage', { unit: 'V', min: 0, max: 1000 }),
    defineField('number', 'trip_time', 'RCD trip time', { unit: 'ms', min: 0, normalMax: 300 }),
    defineField('checklist', 'visual_checks', 'Visual checks', {
      options: ['Earthing in place', 'Circuits labelled', 'No signs of heat', 'Covers secure'],
    }),
    defineField('section', 'tests_section', 'Tests'),
    defineField('table', 'circuits', 'Circuits', {
      required: true,
      columns: [
        defineField('text', 'circuit', 'Circuit', { required: true }),
        defineField('number', 'rating', 'Breaker (A)'),
        defineField('number', 'insulation', 'Insulation (MΩ)'),
        defineField('bool', 'has_passed', 'Passed', { required: true }),
      ],
    }),
    defineField('section', 'result_section', 'Result'),
    defineField('choice', 'verdict', 'Overall condition', {
      required: true,
      options: ['Satisfactory', 'Needs improvement', 'Dangerous'],
      flaggedAnswers: ['Needs improvement', 'Dangerous'],
    }),
    defineField('longtext', 'defects', 'Defects found', {
      required: true,
      condition: { key: 'verdict', answers: ['Needs improvement', 'Dangerous'] },
    }),
    defineField('date', 'next_check', 'Next check due'),
    PHOTOS,
    ...defineSignOff('The results above were explained to me.'),
  ],
};

export const CLEANING_ROUND: StarterTemplate = {
  name: 'Cleaning round',
  description: 'A task list, a row for each room, supplies and damage',
  durationMinutes: 120,
  fields: [
    defineField('checklist', 'tasks', 'Tasks', {
      required: true,
      options: ['Floors', 'Surfaces', 'Kitchen', 'Washrooms', 'Bins emptied', 'Windows closed'],
    }),
    defineField('table', 'rooms', 'Rooms', {
      columns: [
        defineField('text', 'room', 'Room', { required: true }),
        defineField('choice', 'outcome', 'Outcome', {
          options: ['Cleaned', 'Deep cleaned', 'No access'],
        }),
        defineField('text', 'remark', 'Remark'),
      ],
    }),
    defineField('section', 'leaving_section', 'Before leaving', {
      instructions: 'Walk through once more, switch off the lights and lock up.',
    }),
    defineField('checklist', 'supplies', 'Supplies running low', {
      options: ['Soap', 'Paper towels', 'Toilet paper', 'Bin bags'],
    }),
    defineField('bool', 'has_damage', 'Damage found?', { required: true, flaggedAnswers: [true] }),
    defineField('section', 'damage_section', 'Damage', {
      condition: { key: 'has_damage', answers: [true] },
    }),
    defineField('longtext', 'damage', 'What and where', { required: true }),
    PHOTOS,
    ...SIGN_OFF,
  ],
};
