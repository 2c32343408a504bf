import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {Row} from '@components/layout/Stack';
import {ADMINISTRATION_ROUTES} from './routes';

/** The footer of a list whose records are imported from a file or added one at a time. */
export function ListActions({entity, addLabel, onAdd}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Row wraps>
      <Button
        isFlexible
        variant="secondary"
        icon="file-table-outline"
        label={t('import.action')}
        onPress={() =>
          navigation.navigate(ADMINISTRATION_ROUTES.import, {entity})
        }
      />
      <Button isFlexible icon="plus" label={addLabel} onPress={onAdd} />
    </Row>
  );
}
