export const OUTCOME_DISPLAY = {
  return_visit: { label: 'Needs another visit', icon: 'repeat' },
  no_access: { label: 'No access', icon: 'lock' },
} as const;
