import { buildCommonFields, defineField, type TemplateContent } from './fields';
import type { Translator } from '../i18n/translator';

export function buildHeatingService({ formatMessage }: Translator): TemplateContent {
  const common = buildCommonFields(formatMessage);
  return {
    name: formatMessage('starter.heatingService'),
    durationMinutes: 90,
    fields: [
      common.workDone,
      defineField('section', 'readings_section', formatMessage('starter.readings'), {
        instructions: formatMessage('starter.readingsInstructions'),
      }),
      common.model,
      common.serialNumber,
      defineField('number', 'year_built', formatMessage('starter.yearBuilt'), {
        min: 1900,
        max: 2199,
      }),
      defineField('number', 'pressure', formatMessage('starter.pressure'), {
        required: true,
        unit: 'bar',
        min: 0,
        max: 10,
        normalMin: 1,
        normalMax: 2.5,
      }),
      defineField('number', 'co', 'CO', { required: true, unit: 'ppm', min: 0, normalMax: 200 }),
      defineField('number', 'co2', 'CO2', { unit: '%', min: 0, max: 21 }),
      defineField('section', 'checks_section', formatMessage('starter.checks')),
      defineField('checklist', 'checks', formatMessage('starter.carriedOut'), {
        options: [
          formatMessage('starter.burner'),
          formatMessage('starter.flue'),
          formatMessage('starter.condensateTrap'),
          formatMessage('starter.tightnessTest'),
          formatMessage('starter.ventilation'),
          formatMessage('starter.controls'),
        ],
      }),
      defineField('bool', 'is_safe', formatMessage('starter.isSafe'), {
        required: true,
        flaggedAnswers: [false],
      }),
      defineField('text', 'safety_action', formatMessage('starter.safetyAction'), {
        required: true,
        condition: { key: 'is_safe', answers: [false] },
      }),
      ...common.materialsAndPhotos,
      ...common.defineSignOff(formatMessage('starter.workStatement')),
    ],
  };
}

export function buildElectricalCheck({ formatMessage }: Translator): TemplateContent {
  const common = buildCommonFields(formatMessage);
  const faultyVerdicts = [
    formatMessage('starter.needsImprovement'),
    formatMessage('starter.dangerous'),
  ];
  return {
    name: formatMessage('starter.electricalCheck'),
    durationMinutes: 120,
    fields: [
      defineField('section', 'supply_section', formatMessage('starter.supply'), {
        instructions: formatMessage('starter.supplyInstructions'),
      }),
      defineField('text', 'board_location', formatMessage('starter.boardLocation')),
      defineField('number', 'voltage', formatMessage('starter.voltage'), {
        unit: 'V',
        min: 0,
        max: 1000,
      }),
      defineField('number', 'trip_time', formatMessage('starter.tripTime'), {
        unit: 'ms',
        min: 0,
        normalMax: 300,
      }),
      defineField('checklist', 'visual_checks', formatMessage('starter.visualChecks'), {
        options: [
          formatMessage('starter.earthing'),
          formatMessage('starter.circuitsLabelled'),
          formatMessage('starter.noHeat'),
          formatMessage('starter.covers'),
        ],
      }),
      defineField('section', 'tests_section', formatMessage('starter.tests')),
      defineField('table', 'circuits', formatMessage('starter.circuits'), {
        required: true,
        columns: [
          defineField('text', 'circuit', formatMessage('starter.circuit'), { required: true }),
          defineField('number', 'rating', formatMessage('starter.breaker')),
          defineField('number', 'insulation', formatMessage('starter.insulation')),
          defineField('bool', 'has_passed', formatMessage('starter.passed'), { required: true }),
        ],
      }),
      defineField('section', 'result_section', formatMessage('starter.result')),
      defineField('choice', 'verdict', formatMessage('starter.verdict'), {
        required: true,
        options: [formatMessage('starter.satisfactory'), ...faultyVerdicts],
        flaggedAnswers: faultyVerdicts,
      }),
      defineField('longtext', 'defects', formatMessage('starter.defects'), {
        required: true,
        condition: { key: 'verdict', answers: faultyVerdicts },
      }),
      defineField('date', 'next_check', formatMessage('starter.nextCheck')),
      common.photos,
      ...common.defineSignOff(formatMessage('starter.resultsStatement')),
    ],
  };
}

export function buildCleaningRound({ formatMessage }: Translator): TemplateContent {
  const common = buildCommonFields(formatMessage);
  return {
    name: formatMessage('starter.cleaningRound'),
    durationMinutes: 120,
    fields: [
      defineField('checklist', 'tasks', formatMessage('starter.tasks'), {
        required: true,
        options: [
          formatMessage('starter.floors'),
          formatMessage('starter.surfaces'),
          formatMessage('starter.kitchen'),
          formatMessage('starter.washrooms'),
          formatMessage('starter.bins'),
          formatMessage('starter.windows'),
        ],
      }),
      defineField('table', 'rooms', formatMessage('starter.rooms'), {
        columns: [
          defineField('text', 'room', formatMessage('starter.room'), { required: true }),
          defineField('choice', 'outcome', formatMessage('starter.outcome'), {
            options: [
              formatMessage('starter.cleaned'),
              formatMessage('starter.deepCleaned'),
              formatMessage('status.noAccess'),
            ],
          }),
          defineField('text', 'remark', formatMessage('starter.remark')),
        ],
      }),
      defineField('section', 'leaving_section', formatMessage('starter.leaving'), {
        instructions: formatMessage('starter.leavingInstructions'),
      }),
      defineField('checklist', 'supplies', formatMessage('starter.supplies'), {
        options: [
          formatMessage('starter.soap'),
          formatMessage('starter.paperTowels'),
          formatMessage('starter.toiletPaper'),
          formatMessage('starter.binBags'),
        ],
      }),
      defineField('bool', 'has_damage', formatMessage('starter.hasDamage'), {
        required: true,
        flaggedAnswers: [true],
      }),
      defineField('section', 'damage_section', formatMessage('starter.damage'), {
        condition: { key: 'has_damage', answers: [true] },
      }),
      defineField('longtext', 'damage', formatMessage('starter.damageDetails'), { required: true }),
      common.photos,
      ...common.defineSignOff(formatMessage('starter.workStatement')),
    ],
  };
}
