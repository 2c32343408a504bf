export const ROUTES = {
  signIn: 'SignIn',
  reauthenticate: 'Reauthenticate',
  firstSync: 'FirstSync',
  tabs: 'Tabs',
  attention: 'Attention',
  sync: 'Sync',
  settings: 'Settings',
  /** Takes `{photoKeys, index?}`. */
  photoViewer: 'PhotoViewer',
};

export const TAB_ROUTES = {
  home: 'Home',
  hours: 'Hours',
  /** Takes `{section?: 'deviations' | 'checklists' | 'sja' | 'meetings'}`. */
  safety: 'Safety',
  machines: 'Machines',
  more: 'More',
};

/**
 * Returns the destination of a tab, which closes any screens above the tabs.
 *
 * @returns {import('./features').Destination}
 */
export function getTabDestination(screen, params) {
  return [ROUTES.tabs, {screen, params}, {pop: true}];
}
