import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {DateStamp} from '@components/cards/DateStamp';
import {HeroCard} from '@components/cards/HeroCard';
import {ListRow} from '@components/cards/ListRow';
import {EmptyState} from '@components/feedback/EmptyState';
import {QueryBoundary} from '@components/feedback/QueryBoundary';
import {SyncStateBadge} from '@components/feedback/SyncStateBadge';
import {ScreenFooter} from '@components/layout/ScreenFooter';
import {Stack} from '@components/layout/Stack';
import {VirtualList} from '@components/lists/VirtualList';
import {AppText} from '@components/text/AppText';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useFormat} from '@hooks/useFormat';
import {useBankBalanceQuery, useBankLinesQuery} from '@redux/time/queries';
import {capitalizeText, formatSignedDuration} from '@translations/formatters';

const PAGE_SIZE = 30;

function BalanceCard({userId}) {
  const {t} = useTranslation();
  const {data: balanceMin = 0} = useBankBalanceQuery(userId);
  const isOwn = useCurrentUser().id === userId;
  return (
    <HeroCard>
      <AppText variant="strong" color="onPrimary">
        {t('time.balance')}
      </AppText>
      <AppText variant="display" color="onPrimary">
        {formatSignedDuration(balanceMin)}
      </AppText>
      <AppText variant="caption" color="onPrimary">
        {t(isOwn ? 'time.balanceHint' : 'time.colleagueBalanceHint')}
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
      value={
        <AppText
          variant="heading"
          color={line.amountMin > 0 ? 'success' : 'text'}>
          {formatSignedDuration(line.amountMin)}
        </AppText>
      }
      badges={<SyncStateBadge record={line} />}
    />
  );
}

/** `action` holds the props of the `Button` in the footer, if there is one. */
export function TimeBankView({userId, action}) {
  const {t} = useTranslation();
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
      {action && (
        <ScreenFooter>
          <Button {...action} />
        </ScreenFooter>
      )}
    </>
  );
}
