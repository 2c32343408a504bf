import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {createFormatters} from '@translations/formatters';
import {useToday} from './useNow';

/** Returns the formatters of the user's language. */
export function useFormat() {
  const {i18n} = useTranslation();
  const today = useToday();
  return useMemo(() => createFormatters(i18n, today), [i18n, today]);
}
