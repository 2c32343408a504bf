export const KIND_ICONS = {
  sja: 'hard-hat',
  safetyRound: 'shield-search',
  hseMeeting: 'account-group-outline',
  startupMeeting: 'flag-outline',
};

/** The kinds in each section of the Safety tab. */
export const KINDS_BY_SECTION = {
  sja: ['sja'],
  meetings: ['safetyRound', 'hseMeeting', 'startupMeeting'],
};
