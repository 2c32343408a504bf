export const MACHINE_ROUTES = {
  /** Params: `{machineId}`. */
  card: 'Machine',
  /** Params: `{machineId?}`. */
  form: 'MachineForm',
  /** Params: `{machineId}`. */
  history: 'MachineCheckHistory',
  /** Params: `{machineId}`. */
  label: 'MachineLabel',
  /** Params: `{machineId, maintenanceId?}`. */
  maintenance: 'Maintenance',
};
