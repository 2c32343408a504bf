import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet} from '@components/bottomSheets/BottomSheet';
import {Button} from '@components/buttons/Button';
import {LanguageChoice} from '@screens/settings/LanguageChoice';
import {LANGUAGE_NAMES} from '@translations/i18n';

export function LanguageButton() {
  const {t, i18n} = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const closeSheet = () => setIsChoosing(false);
  return (
    <>
      <Button
        variant="text"
        icon="web"
        label={LANGUAGE_NAMES[i18n.language]}
        onPress={() => setIsChoosing(true)}
      />
      <BottomSheet
        isVisible={isChoosing}
        title={t('settings.language')}
        onClose={closeSheet}>
        <LanguageChoice onChosen={closeSheet} />
      </BottomSheet>
    </>
  );
}
