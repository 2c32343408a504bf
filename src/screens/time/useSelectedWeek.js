import {useNavigation, useRoute} from '@react-navigation/native';
import {addDays, getIsoWeek, isInPeriod} from '@domain/calendar';
import {useToday} from '@hooks/useNow';

/**
 * The week of the route's `date` param, by default this week. The returned `date` is today if the
 * week includes it, and otherwise its Monday.
 */
export function useSelectedWeek() {
  const navigation = useNavigation();
  const today = useToday();
  const week = getIsoWeek(useRoute().params?.date ?? today);
  const moveWeek = weekCount => {
    const next = getIsoWeek(addDays(week.firstDate, weekCount * 7));
    // Without the param, a mounted screen advances when a new week begins.
    navigation.setParams({
      date: isInPeriod(today, next) ? undefined : next.firstDate,
    });
  };
  const date = isInPeriod(today, week) ? today : week.firstDate;
  return {week, date, moveWeek};
}
