import { buildCommonFields, defineField, type TemplateContent } from './fields';
import type { Translator } from '../i18n/translator';

export function buildInstallation({ formatMessage }: Translator): TemplateContent {
  const common = buildCommonFields(formatMessage);
  return {
    name: formatMessage('starter.installation'),
    durationMinutes: 240,
    fields: [
      common.workDone,
      defineField('table', 'equipment', formatMessage('starter.equipment'), {
        required: true,
        columns: [
          { ...common.model, required: true },
          common.serialNumber,
          defineField('date', 'warranty_end', formatMessage('starter.warrantyEnd')),
        ],
      }),
      defineField('section', 'handover_section', formatMessage('starter.handover'), {
        instructions: formatMessage('starter.handoverInstructions'),
      }),
      defineField('checklist', 'handover', formatMessage('starter.carriedOut'), {
        options: [
          formatMessage('starter.tested'),
          formatMessage('starter.useExplained'),
          formatMessage('starter.manuals'),
          formatMessage('starter.siteClean'),
        ],
      }),
      defineField('bool', 'is_complete', formatMessage('starter.isComplete'), {
        required: true,
        flaggedAnswers: [false],
      }),
      defineField('longtext', 'remaining_work', formatMessage('starter.remainingWork'), {
        required: true,
        condition: { key: 'is_complete', answers: [false] },
      }),
      ...common.materialsAndPhotos,
      ...common.defineSignOff(formatMessage('starter.handoverStatement')),
    ],
  };
}

export function buildRepair({ formatMessage }: Translator): TemplateContent {
  const common = buildCommonFields(formatMessage);
  const openOutcomes = [
    formatMessage('starter.temporaryFix'),
    formatMessage('starter.notRepaired'),
  ];
  return {
    name: formatMessage('starter.repair'),
    durationMinutes: 60,
    fields: [
      defineField('section', 'fault_section', formatMessage('starter.fault')),
      common.model,
      common.serialNumber,
      defineField('longtext', 'fault', formatMessage('starter.faultFound'), { required: true }),
      defineField('section', 'repair_section', formatMessage('starter.repair')),
      common.workDone,
      defineField('choice', 'outcome', formatMessage('starter.outcome'), {
        required: true,
        options: [formatMessage('starter.repaired'), ...openOutcomes],
        flaggedAnswers: openOutcomes,
      }),
      defineField('longtext', 'next_steps', formatMessage('starter.nextSteps'), {
        required: true,
        condition: { key: 'outcome', answers: openOutcomes },
      }),
      ...common.materialsAndPhotos,
      ...common.defineSignOff(formatMessage('starter.workStatement')),
    ],
  };
}

export function buildQuoteVisit({ formatMessage }: Translator): TemplateContent {
  const common = buildCommonFields(formatMessage);
  return {
    name: formatMessage('starter.quoteVisit'),
    durationMinutes: 45,
    fields: [
      defineField('longtext', 'request', formatMessage('starter.request'), { required: true }),
      defineField('section', 'site_section', formatMessage('starter.site'), {
        instructions: formatMessage('starter.siteInstructions'),
      }),
      defineField('table', 'measurements', formatMessage('starter.measurements'), {
        columns: [
          defineField('text', 'area', formatMessage('starter.area'), { required: true }),
          defineField('number', 'length_metres', formatMessage('starter.length')),
          defineField('number', 'width_metres', formatMessage('starter.width')),
          defineField('number', 'height_metres', formatMessage('starter.height')),
        ],
      }),
      defineField('checklist', 'site_needs', formatMessage('starter.siteNeeds'), {
        options: [
          formatMessage('starter.ladder'),
          formatMessage('starter.parkingPermit'),
          formatMessage('starter.wasteRemoval'),
          formatMessage('starter.supplyOff'),
        ],
      }),
      common.photos,
      defineField('section', 'estimate_section', formatMessage('starter.estimate')),
      defineField('number', 'labour', formatMessage('starter.labour'), {
        unit: formatMessage('starter.hoursUnit'),
        min: 0,
      }),
      defineField('number', 'crew_size', formatMessage('starter.crewSize'), { min: 1 }),
      defineField('bool', 'is_urgent', formatMessage('starter.isUrgent'), {
        flaggedAnswers: [true],
      }),
      defineField('date', 'deadline', formatMessage('starter.deadline'), {
        condition: { key: 'is_urgent', answers: [true] },
      }),
    ],
  };
}
