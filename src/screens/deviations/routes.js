export const DEVIATION_ROUTES = {
  /** Params: `{deviationId}` to edit, or `{prefill?}` with initial field values. */
  form: 'DeviationForm',
  /** Params: `{deviationId}`. */
  detail: 'Deviation',
  /** Params: `{deviationId}`. */
  followUp: 'DeviationFollowUp',
  /** Params: `{deviationId}`. */
  closing: 'DeviationClosing',
  /** Params: `{deviationId, comment?}`, where `comment` is one that the server refused. */
  comment: 'DeviationComment',
  /** Params: `{projectId?, periodOffset?}`, where -1 is the previous six months. */
  overview: 'SafetyOverview',
};

/** @returns {import('@navigation/features').Destination} */
export function getDeviationDestination(deviationId) {
  return [DEVIATION_ROUTES.detail, {deviationId}];
}
