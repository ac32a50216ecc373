/** A template field whose key is derived from `label`. */
export function buildField(label, kind = 'text', overrides = {}) {
  const key = label.toLowerCase().replace(/\W+/g, '_');
  return { key, label, kind, required: false, options: [], ...overrides };
}

/** One optional field of each of the nine kinds. */
export const ALL_KIND_FIELDS = [
  buildField('Serial', 'text'),
  buildField('Work done', 'longtext'),
  buildField('Pressure', 'number'),
  buildField('Next service', 'date'),
  buildField('Left at', 'time'),
  buildField('Solved', 'bool'),
  buildField('Fuel', 'choice', { options: ['Gas', 'Oil'] }),
  buildField('Photos', 'photo'),
  buildField('Signature', 'signature'),
];
