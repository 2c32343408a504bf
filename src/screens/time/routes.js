export const TIME_ROUTES = {
  /** Params: `{entryId, endTimeReason?}` for a stored entry, `{date?, kind?}` for a new one. */
  entry: 'TimeEntry',
};
