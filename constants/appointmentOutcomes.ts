export const OUTCOME_DISPLAY = {
  return_visit: { labelCode: 'status.returnVisit', icon: 'repeat' },
  no_access: { labelCode: 'status.noAccess', icon: 'lock' },
} as const;
