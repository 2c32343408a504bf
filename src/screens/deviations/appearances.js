/** The props of `AccentIcon` for each type. */
export const TYPE_APPEARANCES = {
  hazard: {icon: 'alert-outline', accent: 'machines'},
  nearMiss: {icon: 'flash-outline', accent: 'safetyForms'},
  incident: {icon: 'bandage', accent: 'deviations'},
};

export const STATUS_ICONS = {
  open: 'alert-circle-outline',
  inProgress: 'progress-wrench',
  closed: 'check',
};
