// A native picker works in the phone's time zone. Only its wall-clock fields are used.
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';

/** @param {'date' | 'time'} mode */
export function parseValue(mode, value) {
  return parseISO(mode === 'date' ? `${value}T12:00` : `2000-01-01T${value}`);
}

/** @param {'date' | 'time'} mode */
export function formatValue(mode, date) {
  return format(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');
}
