export const SITE_ROUTES = {
  scan: 'Scan',
  checkIn: 'CheckIn',
  /** What applies on a site today. Params: `{checkInId}`. */
  briefing: 'SiteBriefing',
  /** Params: `{checkInId}`. */
  stay: 'Stay',
  list: 'Sites',
  /** For supervisors. Params: `{siteId}`. */
  detail: 'Site',
  /** Params: `{siteId}` to edit, or `{projectId?}` for a new site. */
  form: 'SiteForm',
  /** Params: `{siteId}`. */
  code: 'SiteCode',
  /** Params: `{siteId}`. */
  addPerson: 'SiteAddPerson',
  /** Params: `{guestId}` to edit, or `{siteId, name?}` to check in a new guest. */
  guestForm: 'GuestForm',
  /** Params: `{siteId}`. */
  rollCall: 'RollCall',
  /** Params: `{rollCallId}`. */
  rollCallResult: 'RollCallResult',
};
