export const MACHINE_ROUTES = {
  /** Params: `{machineId}`. */
  card: 'Machine',
};
