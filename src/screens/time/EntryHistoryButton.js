import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {TIME_ROUTES} from './routes';

/** It is hidden until the server has the entry. */
export function EntryHistoryButton({entry}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return entry.version ? (
    <Button
      variant="text"
      icon="history"
      label={t('entryHistory.title')}
      onPress={() =>
        navigation.navigate(TIME_ROUTES.entryHistory, {entryId: entry.id})
      }
    />
  ) : null;
}
