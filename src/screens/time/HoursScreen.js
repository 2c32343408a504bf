import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@components/buttons/IconButton';
import {Screen} from '@components/layout/Screen';
import {UnderlineTabs} from '@components/layout/UnderlineTabs';
import {addDays, getIsoWeek} from '@domain/calendar';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useToday} from '@hooks/useNow';
import {TIME_ROUTES} from './routes';
import {TimeBankView} from './TimeBankView';
import {WeekView} from './WeekView';

export function HoursScreen({navigation, route}) {
  const {t} = useTranslation();
  const user = useCurrentUser();
  const today = useToday();
  const [weekOffset, setWeekOffset] = useState(0);
  const week = getIsoWeek(addDays(today, weekOffset * 7));
  const section = route.params?.section ?? 'week';
  const addEntry = () =>
    navigation.navigate(TIME_ROUTES.entry, {
      date: weekOffset === 0 ? today : week.firstDate,
    });
  return (
    <Screen
      title={t('time.title')}
      actions={
        <IconButton icon="plus" label={t('time.addEntry')} onPress={addEntry} />
      }
      tabs={
        <UnderlineTabs
          tabs={[
            {value: 'week', label: t('time.myWeek')},
            {value: 'bank', label: t('time.bank')},
          ]}
          value={section}
          onChange={value => navigation.setParams({section: value})}
        />
      }>
      {section === 'week' && (
        <WeekView
          user={user}
          week={week}
          onMove={weekCount => setWeekOffset(weekOffset + weekCount)}
          onAddEntry={addEntry}
        />
      )}
      {section === 'bank' && <TimeBankView userId={user.id} />}
    </Screen>
  );
}
