export const INSPECTION_APPEARANCE = {
  icon: 'clipboard-text-search-outline',
  accent: 'checklists',
};

export const CHAPTER_APPEARANCES = {
  crew: {icon: 'account-group-outline', accent: 'sites'},
  analyses: {icon: 'hard-hat', accent: 'safetyForms'},
  rounds: {icon: 'walk', accent: 'safetyForms'},
  meetings: {icon: 'forum-outline', accent: 'safetyForms'},
  deviations: {icon: 'alert-outline', accent: 'deviations'},
  machineChecks: {icon: 'excavator', accent: 'machines'},
  certificates: {icon: 'card-account-details-outline', accent: 'certificates'},
  chemicals: {icon: 'flask-outline', accent: 'chemicals'},
};

export const STATUS_ICONS = {
  stopped: 'cancel',
  missing: 'alert-circle-outline',
  expired: 'alert-decagram-outline',
  overdue: 'clock-alert-outline',
  incomplete: 'progress-pencil',
};
