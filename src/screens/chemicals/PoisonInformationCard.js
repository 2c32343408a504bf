import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {AccentIcon} from '@components/cards/AccentIcon';
import {ListRow} from '@components/cards/ListRow';
import {RowGroup} from '@components/cards/RowGroup';
import {POISON_INFORMATION_NUMBER} from '@domain/chemicals/chemical';

export function PoisonInformationCard() {
  const {t} = useTranslation();
  return (
    <RowGroup>
      <ListRow
        leading={<AccentIcon icon="phone-outline" accent="deviations" />}
        title={t('chemicals.poisonInformation')}
        subtitle={t('chemicals.poisonInformationHint', {
          number: POISON_INFORMATION_NUMBER,
        })}
        onPress={() =>
          Linking.openURL(
            `tel:+47${POISON_INFORMATION_NUMBER.replaceAll(' ', '')}`,
          )
        }
      />
    </RowGroup>
  );
}
