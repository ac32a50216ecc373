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

export const INSTALLATION: StarterTemplate = {
  name: 'Installation',
  description: 'Equipment with serial numbers, tests and handover',
  durationMinutes: 240,
  fields: [
    WORK_DONE,
    defineField('table', 'equipment', 'Equipment installed', {
      required: true,
      columns: [
        { ...MODEL, required: true },
        SERIAL_NUMBER,
        defineField('date', 'warranty_end', 'Warranty until'),
      ],
    }),
    defineField('section', 'handover_section', 'Handover', {
      instructions: 'Run the equipment while the client watches.',
    }),
    defineField('checklist', 'handover', 'Carried out', {
      options: ['Tested and working', 'Use explained', 'Manuals handed over', 'Site left clean'],
    }),
    defineField('bool', 'is_complete', 'Work complete?', {
      required: true,
      flaggedAnswers: [false],
    }),
    defineField('longtext', 'remaining_work', 'Still to do', {
      required: true,
      condition: { key: 'is_complete', answers: [false] },
    }),
    ...MATERIALS_AND_PHOTOS,
    ...defineSignOff('The equipment above was installed and handed over to me.'),
  ],
};

export const REPAIR: StarterTemplate = {
  name: 'Repair',
  description: 'The fault, the fix, the parts and any follow-up',
  durationMinutes: 60,
  fields: [
    defineField('section', 'fault_section', 'Fault'),
    MODEL,
    SERIAL_NUMBER,
    defineField('longtext', 'fault', 'Fault found', { required: true }),
    defineField('section', 'repair_section', 'Repair'),
    WORK_DONE,
    defineField('choice', 'outcome', 'Outcome', {
      required: true,
      options: ['Repaired', 'Temporary fix', 'Not repaired'],
      flaggedAnswers: ['Temporary fix', 'Not repaired'],
    }),
    defineField('longtext', 'next_steps', 'Parts or work still needed', {
      required: true,
      condition: { key: 'outcome', answers: ['Temporary fix', 'Not repaired'] },
    }),
    ...MATERIALS_AND_PHOTOS,
    ...SIGN_OFF,
  ],
};

export const QUOTE_VISIT: StarterTemplate = {
  name: 'Quote visit',
  description: 'What the client wants, measurements and an estimate',
  durationMinutes: 45,
  fields: [
    defineField('longtext', 'request', 'What the client wants', { required: true }),
    defineField('section', 'site_section', 'Site', {
      instructions: 'Photograph whatever affects the price.',
    }),
    defineField('table', 'measurements', 'Measurements', {
      columns: [
        defineField('text', 'area', 'Room or area', { required: true }),
        defineField('number', 'length_metres', 'Length (m)'),
        defineField('number', 'width_metres', 'Width (m)'),
        defineField('number', 'height_metres', 'Height (m)'),
      ],
    }),
    defineField('checklist', 'site_needs', 'The work needs', {
      options: ['Ladder or scaffold', 'Parking permit', 'Waste removal', 'Power or water off'],
    }),
    PHOTOS,
    defineField('section', 'estimate_section', 'Estimate'),
    defineField('number', 'labour', 'Labour', { unit: 'hours', min: 0 }),
    defineField('number', 'crew_size', 'People', { min: 1 }),
    defineField('bool', 'is_urgent', 'Urgent?', { flaggedAnswers: [true] }),
    defineField('date', 'deadline', 'Needed by', {
      condition: { key: 'is_urgent', answers: [true] },
    }),
  ],
};
