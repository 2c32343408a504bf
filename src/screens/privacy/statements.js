/**
 * The privacy notice by section. Each statement has the texts `privacy.<section>.<name>.title`
 * and `.text`. They describe the callers of `readPosition`, the `ReadAccess` of the server's
 * entities and its `personaldata` package, and must change with those.
 */
export const STATEMENTS = {
  collected: [
    {name: 'profile', icon: 'account-outline', accent: 'administration'},
    {name: 'work', icon: 'clock-outline', accent: 'hours'},
    {name: 'content', icon: 'camera-outline', accent: 'checklists'},
    {name: 'identifiers', icon: 'cellphone-key', accent: 'administration'},
    {name: 'retention', icon: 'database-outline', accent: 'machines'},
  ],
  position: [
    {name: 'clock', icon: 'clock-outline', accent: 'hours'},
    {name: 'checkIn', icon: 'map-marker-check-outline', accent: 'sites'},
    {name: 'deviation', icon: 'alert-outline', accent: 'deviations'},
    {name: 'site', icon: 'map-marker-plus-outline', accent: 'sites'},
  ],
  readers: [
    {name: 'colleagues', icon: 'account-group-outline', accent: 'sites'},
    {
      name: 'supervisors',
      icon: 'account-hard-hat-outline',
      accent: 'safetyForms',
    },
    {name: 'incidents', icon: 'lock-outline', accent: 'deviations'},
    {name: 'outside', icon: 'share-variant-outline', accent: 'administration'},
    {name: 'platform', icon: 'cellphone-cog', accent: 'administration'},
  ],
};
