import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {Card} from '@components/cards/Card';
import {QueryBoundary} from '@components/feedback/QueryBoundary';
import {StatusBadge} from '@components/feedback/StatusBadge';
import {SyncStateBadge} from '@components/feedback/SyncStateBadge';
import {Screen} from '@components/layout/Screen';
import {Row} from '@components/layout/Stack';
import {VirtualList} from '@components/lists/VirtualList';
import {AppText} from '@components/text/AppText';
import {Figure} from '@components/text/Figure';
import {Icon} from '@components/text/Icon';
import {listMissingRateYears} from '@domain/trips/rates';
import {getYear} from '@domain/trips/trips';
import {useFormat} from '@hooks/useFormat';
import {useToday} from '@hooks/useNow';
import {useRateTablesQuery} from '@redux/trips/queries';
import {TRIP_ROUTES} from './routes';

function RateTableCard({table}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatAmount} = useFormat();
  const yearBadge = table.year === getYear(useToday()) && (
    <StatusBadge tone="success" icon="check" label={t('rates.thisYear')} />
  );
  return (
    <Card
      onPress={() =>
        navigation.navigate(TRIP_ROUTES.rateTable, {tableId: table.id})
      }>
      <Row>
        <AppText variant="title" isFlexible>
          {table.year}
        </AppText>
        <SyncStateBadge record={table} fallback={yearBadge} />
        <Icon name="chevron-right" color="muted" />
      </Row>
      <Row wraps>
        <Figure label={t('rates.perKm')} value={formatAmount(table.perKm)} />
        <Figure
          label={t('trips.dayTrip')}
          value={formatAmount(table.dayTrip6to12h)}
        />
        <Figure
          label={t('trips.lodgings.hotel')}
          value={formatAmount(table.overnightPerDay)}
        />
      </Row>
    </Card>
  );
}

export function RateTablesScreen({navigation}) {
  const {t} = useTranslation();
  const today = useToday();
  const query = useRateTablesQuery();
  const addTable = () => {
    const [year = query.data[0].year + 1] = listMissingRateYears(
      query.data,
      today,
    );
    navigation.navigate(TRIP_ROUTES.rateTable, {year});
  };
  return (
    <Screen
      title={t('rates.title')}
      footer={
        query.data && (
          <Button icon="plus" label={t('rates.addYear')} onPress={addTable} />
        )
      }>
      <QueryBoundary query={query}>
        {tables => (
          <VirtualList
            items={tables}
            header={<AppText color="muted">{t('rates.introduction')}</AppText>}
            renderItem={table => <RateTableCard table={table} />}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
