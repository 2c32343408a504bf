import {useMemo} from 'react';
import {I18nextProvider} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectSettings} from '@redux/settingsSlice';
import {createI18n, selectLanguage} from '@translations/i18n';
import {useServices} from './ServicesProvider';

export function LanguageProvider({children}) {
  const {getLanguageCodes} = useServices();
  const language =
    useSelector(selectSettings).language ?? selectLanguage(getLanguageCodes());
  const i18n = useMemo(() => createI18n(language), [language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
