import {useTranslation} from 'react-i18next';
import {IconButton} from '@components/buttons/IconButton';
import {Screen} from '@components/layout/Screen';
import {UnderlineTabs} from '@components/layout/UnderlineTabs';
import {useCurrentUser, useHasRole} from '@hooks/useCurrentUser';
import {ApprovalView} from '@screens/approval/ApprovalView';
import {OwnWeekView} from './OwnWeekView';
import {TIME_ROUTES} from './routes';
import {TimeBankView} from './TimeBankView';
import {TimesheetButton} from './TimesheetButton';
import {useSelectedWeek} from './useSelectedWeek';

/** Params: `{section?: 'week' | 'bank' | 'approval', date?}`. */
export function HoursScreen({navigation, route}) {
  const {t} = useTranslation();
  const userId = useCurrentUser().id;
  const isReviewer = useHasRole('supervisor');
  const {week, date, moveWeek} = useSelectedWeek();
  const tabs = [
    {value: 'week', label: t('time.myWeek')},
    {value: 'bank', label: t('time.bank')},
    isReviewer && {value: 'approval', label: t('approval.title')},
  ].filter(Boolean);
  const {value: section} =
    tabs.find(tab => tab.value === route.params?.section) ?? tabs[0];
  const addEntry = () => navigation.navigate(TIME_ROUTES.entry, {date});
  return (
    <Screen
      title={t('time.title')}
      actions={
        section !== 'approval' && (
          <>
            <TimesheetButton userId={userId} date={date} />
            <IconButton
              icon="plus"
              label={t('time.addEntry')}
              onPress={addEntry}
            />
          </>
        )
      }
      tabs={
        <UnderlineTabs
          tabs={tabs}
          value={section}
          onChange={value => navigation.setParams({section: value})}
        />
      }>
      {section === 'week' && (
        <OwnWeekView week={week} onMove={moveWeek} onAddEntry={addEntry} />
      )}
      {section === 'bank' && (
        <TimeBankView
          userId={userId}
          action={{
            icon: 'plus',
            label: t('time.takeTimeOff'),
            onPress: () =>
              navigation.navigate(TIME_ROUTES.entry, {kind: 'timeOff'}),
          }}
        />
      )}
      {section === 'approval' && <ApprovalView />}
    </Screen>
  );
}
