import {useRecord} from '@redux/records';

/** Returns the user or machine that holds a certificate. */
export function useHolder({userId, machineId}) {
  return useRecord(machineId ? 'machine' : 'user', machineId ?? userId);
}
