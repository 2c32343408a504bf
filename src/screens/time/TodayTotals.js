import {Trans} from 'react-i18next';
import {Stack} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {getContractMinutes} from '@domain/time/overtime';
import {summarizeEntries} from '@domain/time/summary';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useNow, useToday} from '@hooks/useNow';
import {useBankBalanceQuery, useEntriesQuery} from '@redux/time/queries';
import {formatDuration, formatSignedDuration} from '@translations/formatters';

function TotalLine({i18nKey, values}) {
  const strong = <AppText variant="captionStrong" color="onPrimary" />;
  return (
    <AppText variant="caption" color="onPrimary">
      <Trans i18nKey={i18nKey} values={values} components={{figure: strong}} />
    </AppText>
  );
}

export function TodayTotals() {
  const user = useCurrentUser();
  const today = useToday();
  const now = useNow();
  const {data: entries = []} = useEntriesQuery({
    userId: user.id,
    firstDate: today,
  });
  const {data: balanceMin = 0} = useBankBalanceQuery(user.id);
  return (
    <Stack gap="none">
      <TotalLine
        i18nKey="time.todayTotal"
        values={{
          worked: formatDuration(summarizeEntries(entries, now).workedMin),
          contract: formatDuration(getContractMinutes(user, today)),
        }}
      />
      <TotalLine
        i18nKey="time.bankTotal"
        values={{balance: formatSignedDuration(balanceMin)}}
      />
    </Stack>
  );
}
