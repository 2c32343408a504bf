import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {Banner} from '@components/feedback/Banner';
import {AppText} from '@components/text/AppText';
import {useHasRole} from '@hooks/useCurrentUser';
import {TRIP_ROUTES} from './routes';

export function MissingRates({year}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useHasRole('admin');
  return (
    <>
      <Banner tone="warning" message={t('errors.rates_not_set')} />
      {isAdmin ? (
        <Button
          variant="text"
          icon="plus"
          label={t('rates.addForYear', {year})}
          onPress={() => navigation.navigate(TRIP_ROUTES.rateTable, {year})}
        />
      ) : (
        <AppText variant="caption" color="muted">
          {t('trips.missingRatesHint', {year})}
        </AppText>
      )}
    </>
  );
}
