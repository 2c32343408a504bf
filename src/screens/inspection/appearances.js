import {KIND_ICONS} from '@screens/safetyForms/kinds';

export const INSPECTION_APPEARANCE = {
  icon: 'clipboard-text-search-outline',
  accent: 'checklists',
};

export const CHAPTER_APPEARANCES = {
  crew: {icon: 'account-group-outline', accent: 'sites'},
  analyses: {icon: KIND_ICONS.sja, accent: 'safetyForms'},
  rounds: {icon: KIND_ICONS.safetyRound, accent: 'safetyForms'},
  meetings: {icon: KIND_ICONS.hseMeeting, accent: 'safetyForms'},
  deviations: {icon: 'alert-outline', accent: 'deviations'},
  machineChecks: {icon: 'excavator', accent: 'machines'},
  certificates: {icon: 'certificate-outline', accent: 'certificates'},
  chemicals: {icon: 'flask-outline', accent: 'chemicals'},
};

export const STATUS_ICONS = {
  stopped: 'cancel',
  missing: 'alert-circle-outline',
  expired: 'alert-decagram-outline',
  overdue: 'clock-alert-outline',
  incomplete: 'progress-pencil',
};
