export const PROJECT_APPEARANCE = {icon: 'briefcase-outline', accent: 'hours'};

export const PROJECT_STATUS_APPEARANCES = {
  active: {tone: 'info', icon: 'progress-wrench'},
  completed: {tone: 'success', icon: 'check'},
  archived: {tone: 'neutral', icon: 'archive-outline'},
};

export const JOB_STATUS_APPEARANCES = {
  open: {tone: 'info', icon: 'progress-wrench'},
  done: {tone: 'success', icon: 'check'},
};
