import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {DateStamp} from '@components/cards/DateStamp';
import {HeroCard} from '@components/cards/HeroCard';
import {ListRow} from '@components/cards/ListRow';
import {EmptyState} from '@components/feedback/EmptyState';
import {QueryBoundary} from '@components/feedback/QueryBoundary';
import {ScreenFooter} from '@components/layout/ScreenFooter';
import {Stack} from '@components/layout/Stack';
import {VirtualList} from '@components/lists/VirtualList';
import {AppText} from '@components/text/AppText';
import {useFormat} from '@hooks/useFormat';
import {useBankBalanceQuery, useBankLinesQuery} from '@redux/time/queries';
import {capitalizeText, formatSignedDuration} from '@translations/formatters';
import {TIME_ROUTES} from './routes';

const PAGE_SIZE = 30;

function BalanceCard({userId}) {
  const {t} = useTranslation();
  const {data: balanceMin = 0} = useBankBalanceQuery(userId);
  return (
    <HeroCard>
      <AppText variant="strong" color="onPrimary">
        {t('time.balance')}
      </AppText>
      <AppText variant="display" color="onPrimary" maxFontSizeMultiplier={1.3}>
        {formatSignedDuration(balanceMin)}
      </AppText>
      <AppText variant="caption" color="onPrimary">
        {t('time.balanceHint')}
      </AppText>
    </HeroCard>
  );
}

function BankLine({line}) {
  const {t} = useTranslation();
  return (
    <ListRow
      accessible
      leading={<DateStamp date={line.date} />}
      title={t(`time.bankLines.${line.kind}`)}
      subtitle={line.reason}
      trailing={
        <AppText
          variant="heading"
          color={line.amountMin > 0 ? 'success' : 'text'}>
          {formatSignedDuration(line.amountMin)}
        </AppText>
      }
    />
  );
}

export function TimeBankView({userId}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDate} = useFormat();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useBankLinesQuery({userId, limit});
  return (
    <>
      <Stack isFlexible>
        <QueryBoundary query={query}>
          {lines => (
            <VirtualList
              isGrouped
              items={lines}
              renderItem={line => <BankLine line={line} />}
              getSectionTitle={line =>
                capitalizeText(formatDate(line.date, 'monthYear'))
              }
              header={<BalanceCard userId={userId} />}
              empty={
                <EmptyState
                  icon="piggy-bank-outline"
                  accent="hours"
                  title={t('time.noBankLines')}
                  message={t('time.noBankLinesHint')}
                />
              }
              onEndReached={() =>
                lines.length === limit && setLimit(limit + PAGE_SIZE)
              }
            />
          )}
        </QueryBoundary>
      </Stack>
      <ScreenFooter>
        <Button
          icon="plus"
          label={t('time.takeTimeOff')}
          onPress={() =>
            navigation.navigate(TIME_ROUTES.entry, {kind: 'timeOff'})
          }
        />
      </ScreenFooter>
    </>
  );
}
