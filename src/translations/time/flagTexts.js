import {groupBy, listDistinct} from '@utils/collections';
import {capitalizeText, formatDuration} from '../formatters';

/**
 * Returns sentences for working-time flags. Flags that differ only in date share one.
 *
 * @param {import('@domain/time/limits').Flag[]} flags
 * @param {import('i18next').TFunction} t
 * @param {(date: string) => string} formatDay
 */
export function describeFlags(flags, t, formatDay) {
  const groups = groupBy(flags, ({kind, dayCount, actualMin}) =>
    [kind, dayCount, actualMin].join(),
  );
  return [...groups.values()].map(group => {
    const [{kind, dayCount, limitMin, actualMin = 0}] = group;
    return t(`limits.flags.${kind}`, {
      days: capitalizeText(
        listDistinct(group.map(({date}) => formatDay(date))).join(', '),
      ),
      hours: limitMin / 60,
      duration: formatDuration(actualMin),
      window: dayCount && t(`limits.windows.${dayCount}`),
    });
  });
}
