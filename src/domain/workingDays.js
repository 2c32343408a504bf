import {isWeekend} from 'date-fns/isWeekend';
import {parseISO} from 'date-fns/parseISO';
import {gregorianEaster} from 'date-easter';
import {countDaysBetween} from './calendar';

const FIXED_HOLIDAYS = ['01-01', '05-01', '05-17', '12-25', '12-26'];
// Maundy Thursday, Good Friday, Easter Monday, Ascension Day and Whit Monday.
const HOLIDAY_OFFSETS_FROM_EASTER = [-3, -2, 1, 39, 50];

/** Reports whether `date` is a weekday that is not a Norwegian public holiday. */
export function isWorkingDay(date) {
  const easterSunday = gregorianEaster(Number(date.slice(0, 4))).toString();
  return (
    !isWeekend(parseISO(date)) &&
    !FIXED_HOLIDAYS.includes(date.slice(5)) &&
    !HOLIDAY_OFFSETS_FROM_EASTER.includes(countDaysBetween(easterSunday, date))
  );
}
