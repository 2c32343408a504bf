/** The props of `AccentIcon` for each type. */
export const TYPE_APPEARANCES = {
  hazard: {icon: 'alert-outline', accent: 'machines'},
  nearMiss: {icon: 'flash-outline', accent: 'safetyForms'},
  incident: {icon: 'bandage', accent: 'deviations'},
};

export const STATUS_APPEARANCES = {
  open: {tone: 'danger', icon: 'alert-circle-outline'},
  inProgress: {tone: 'info', icon: 'progress-wrench'},
  closed: {tone: 'success', icon: 'check'},
};
