export const TIME_ROUTES = {
  /**
   * Params: `{entryId, endTimeReason?, isCorrection?}` for a stored entry,
   * `{date?, kind?, userId?}` for a new one.
   */
  entry: 'TimeEntry',
  /** Params: `{entryId}`. */
  entryHistory: 'TimeEntryHistory',
  /** Params: `{userId?, date?}`, with a date in the month to show. */
  timesheet: 'Timesheet',
  limits: 'WorkingTimeLimits',
};
