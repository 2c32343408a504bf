import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Avatar} from '@components/cards/AccentIcon';
import {ListRow} from '@components/cards/ListRow';
import {ReviewStatusBadge} from '@components/feedback/ReviewStatusBadge';
import {StatusBadge} from '@components/feedback/StatusBadge';
import {useWeekStatusQuery} from '@redux/approval/queries';
import {useBankBalanceQuery} from '@redux/time/queries';
import {formatSignedDuration} from '@translations/formatters';
import {APPROVAL_ROUTES} from './routes';

function WeekStatusBadge({status, active}) {
  const {t} = useTranslation();
  return status === 'empty' ? (
    <StatusBadge
      tone={active ? 'warning' : 'neutral'}
      icon={active ? 'clock-alert-outline' : 'account-off-outline'}
      label={t(active ? 'approval.noHours' : 'approval.disabled')}
    />
  ) : (
    <ReviewStatusBadge record={{status}} />
  );
}

export function EmployeeWeekRow({employee: {id, name, active}, week}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {currentData: status} = useWeekStatusQuery({userId: id, week});
  const {currentData: balanceMin} = useBankBalanceQuery(id);
  const balance =
    balanceMin === undefined ? '' : formatSignedDuration(balanceMin);
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={`${t('time.bank')} ${balance}`}
      badges={status && <WeekStatusBadge status={status} active={active} />}
      onPress={() =>
        navigation.navigate(APPROVAL_ROUTES.employeeHours, {
          userId: id,
          date: week.firstDate,
        })
      }
    />
  );
}
