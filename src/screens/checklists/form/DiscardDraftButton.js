import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Button} from '@components/buttons/Button';
import {useDiscardConfirmation} from '@hooks/useDiscardConfirmation';
import {discardRunDraft} from '@redux/checklists/runDrafts';

export function DiscardDraftButton({runId}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const discardDraft = async () => {
    if (await confirmDiscard()) {
      await dispatch(discardRunDraft(runId));
      navigation.goBack();
    }
  };
  return (
    <Button
      variant="dangerText"
      icon="trash-can-outline"
      label={t('checklists.discardDraft')}
      onPress={discardDraft}
    />
  );
}
