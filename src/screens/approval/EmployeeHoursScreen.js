import {useTranslation} from 'react-i18next';
import {IconButton} from '@components/buttons/IconButton';
import {Screen} from '@components/layout/Screen';
import {UnderlineTabs} from '@components/layout/UnderlineTabs';
import {useHasRole} from '@hooks/useCurrentUser';
import {useRecord} from '@redux/records';
import {TIME_ROUTES} from '@screens/time/routes';
import {TimeBankView} from '@screens/time/TimeBankView';
import {TimesheetButton} from '@screens/time/TimesheetButton';
import {useSelectedWeek} from '@screens/time/useSelectedWeek';
import {EmployeeWeekView} from './EmployeeWeekView';
import {APPROVAL_ROUTES} from './routes';

/** One employee's weeks and time bank, for a supervisor. An administrator can change both. */
export function EmployeeHoursScreen({navigation, route}) {
  const {t} = useTranslation();
  const {userId, section = 'week'} = route.params;
  const user = useRecord('user', userId);
  const isAdmin = useHasRole('admin');
  const {week, date, moveWeek} = useSelectedWeek();
  const addEntry = () => navigation.navigate(TIME_ROUTES.entry, {userId, date});
  const adjustAction = {
    icon: 'plus-minus-variant',
    label: t('adjustment.title'),
    onPress: () =>
      navigation.navigate(APPROVAL_ROUTES.bankAdjustment, {userId}),
  };
  return (
    <Screen
      title={user?.name ?? t('time.title')}
      actions={
        <>
          <TimesheetButton userId={userId} date={date} />
          {isAdmin && (
            <IconButton
              icon="plus"
              label={t('time.addEntry')}
              onPress={addEntry}
            />
          )}
        </>
      }
      tabs={
        <UnderlineTabs
          tabs={[
            {value: 'week', label: t('approval.week')},
            {value: 'bank', label: t('time.bank')},
          ]}
          value={section}
          onChange={value => navigation.setParams({section: value})}
        />
      }>
      {section === 'week' ? (
        <EmployeeWeekView
          userId={userId}
          week={week}
          onMove={moveWeek}
          onAddEntry={isAdmin && addEntry}
        />
      ) : (
        <TimeBankView userId={userId} action={isAdmin && adjustAction} />
      )}
    </Screen>
  );
}
