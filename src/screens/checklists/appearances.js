export const ANSWER_ICONS = {ok: 'check', notOk: 'close', na: 'minus'};

export const CRITICAL_ICON = 'alert-octagon-outline';

/** The props of the `AccentIcon` for each kind of template. */
export const KIND_APPEARANCES = {
  checklist: {icon: 'clipboard-check-outline', accent: 'checklists'},
  machineDaily: {icon: 'excavator', accent: 'machines'},
  machineWeekly: {icon: 'calendar-week-outline', accent: 'machines'},
  machineMonthly: {icon: 'calendar-month-outline', accent: 'machines'},
};
