import {toInstant, toTimestamp} from '../calendar';
import {largeDecimal} from '../validation';

const MAX_METER_HOURS = 1_000_000;

/** The form schema of a reading. */
export const meterHours = largeDecimal.min(0).max(MAX_METER_HOURS);

/** Maintenance that is entered afterwards counts from the end of its own date. */
function getMaintenanceTimestamp({date, createdAt}) {
  return Math.min(
    toTimestamp(createdAt),
    toTimestamp(toInstant(date, '23:59')),
  );
}

/**
 * Returns the latest reading. It need not be the highest, so the next check corrects a typing
 * error or follows a replaced meter.
 *
 * @param {object} machine
 * @param {{run?: object, maintenance?: object}} latest The latest of each that has a reading.
 */
export function getHoursMeter(machine, {run, maintenance}) {
  const readings = [
    {
      hours: machine.hoursMeter ?? 0,
      timestamp: toTimestamp(machine.hoursMeterAt ?? 0),
    },
    maintenance && {
      hours: maintenance.hoursAt,
      timestamp: getMaintenanceTimestamp(maintenance),
    },
    run && {hours: run.hoursMeter, timestamp: toTimestamp(run.submittedAt)},
  ];
  return readings
    .filter(Boolean)
    .reduce((latest, reading) =>
      reading.timestamp >= latest.timestamp ? reading : latest,
    ).hours;
}
