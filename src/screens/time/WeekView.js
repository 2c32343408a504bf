import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {QueryBoundary} from '@components/feedback/QueryBoundary';
import {ScreenFooter} from '@components/layout/ScreenFooter';
import {Stack} from '@components/layout/Stack';
import {VirtualList} from '@components/lists/VirtualList';
import {AppText} from '@components/text/AppText';
import {useEntriesQuery} from '@redux/time/queries';
import {EntryRow} from './EntryRow';
import {useClockControls} from './useClockControls';
import {WeekCard} from './WeekCard';

export function WeekView({user, week, onMove, onAddEntry}) {
  const {t} = useTranslation();
  const {sheet, openClockIn} = useClockControls();
  const {firstDate, lastDate} = week;
  const query = useEntriesQuery({userId: user.id, firstDate, lastDate});
  return (
    <>
      <Stack isFlexible>
        <QueryBoundary query={query}>
          {entries => (
            <VirtualList
              isGrouped
              items={[...entries].reverse()}
              renderItem={entry => <EntryRow entry={entry} />}
              header={
                <WeekCard
                  user={user}
                  week={week}
                  entries={entries}
                  onMove={onMove}
                />
              }
              empty={
                <>
                  <AppText color="muted" align="center">
                    {t('time.noEntries')}
                  </AppText>
                  <Button
                    variant="text"
                    icon="plus"
                    label={t('time.addManually')}
                    onPress={onAddEntry}
                  />
                </>
              }
            />
          )}
        </QueryBoundary>
      </Stack>
      <ScreenFooter>
        <Button icon="play" label={t('time.clockIn')} onPress={openClockIn} />
      </ScreenFooter>
      {sheet}
    </>
  );
}
