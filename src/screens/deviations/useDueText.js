import {useTranslation} from 'react-i18next';
import {useFormat} from '@hooks/useFormat';

/** Returns a text such as `due tomorrow`, or the empty string if no due date applies. */
export function useDueText({dueOn, status}) {
  const {t} = useTranslation();
  const {formatRelativeDate} = useFormat();
  return dueOn && status !== 'closed'
    ? t('deviations.due', {date: formatRelativeDate(dueOn)})
    : '';
}
