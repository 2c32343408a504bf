import {useTranslation} from 'react-i18next';
import {useFormat} from '@hooks/useFormat';

export function useRevisionText({revisedOn}) {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  return revisedOn
    ? t('chemicals.revised', {date: formatDate(revisedOn, 'full')})
    : undefined;
}
