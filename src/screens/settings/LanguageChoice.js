import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {ChoiceGroup} from '@components/inputs/ChoiceGroup';
import {updateSettings} from '@redux/settingsSlice';
import {LANGUAGE_NAMES} from '@translations/i18n';

export const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_NAMES).map(
  ([value, label]) => ({
    value,
    label,
  }),
);

export function LanguageChoice({onChosen}) {
  const {t, i18n} = useTranslation();
  const dispatch = useDispatch();
  const chooseLanguage = async language => {
    await dispatch(updateSettings({language}));
    onChosen?.();
  };
  return (
    <ChoiceGroup
      label={t('settings.language')}
      options={LANGUAGE_OPTIONS}
      value={i18n.language}
      onChange={chooseLanguage}
    />
  );
}
