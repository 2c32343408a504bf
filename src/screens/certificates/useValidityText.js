import {useTranslation} from 'react-i18next';
import {describeValidity} from '@domain/certificates/descriptions';
import {useFormat} from '@hooks/useFormat';
import {useToday} from '@hooks/useNow';

export function useValidityText(certificate) {
  const {t} = useTranslation();
  const {formatRelativeDate} = useFormat();
  const today = useToday();
  return describeValidity(t, certificate, {
    today,
    formatDate: formatRelativeDate,
  });
}
