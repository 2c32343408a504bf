import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {Banner} from '@components/feedback/Banner';
import {QueryBoundary} from '@components/feedback/QueryBoundary';
import {Screen} from '@components/layout/Screen';
import {Row} from '@components/layout/Stack';
import {getOsloTime} from '@domain/calendar';
import {useConfirmation} from '@providers/ConfirmationProvider';
import {useRecord} from '@redux/records';
import {ListSyncStatus} from '../presence/ListSyncStatus';
import {AddUnlistedSheet} from './AddUnlistedSheet';
import {FinishSheet} from './FinishSheet';
import {RollCallChecklist} from './RollCallChecklist';
import {RollCallSummary} from './RollCallSummary';
import {useRollCall} from './useRollCall';

function ResumedBanner({rollCall, onRestart}) {
  const {t} = useTranslation();
  const requestConfirmation = useConfirmation();
  const confirmRestart = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('sites.rollCall.restartTitle'),
      message: t('sites.rollCall.restartMessage'),
      confirmLabel: t('drafts.startOver'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await onRestart();
    }
  };
  return (
    <Banner
      tone="info"
      icon="history"
      message={t('sites.rollCall.resumed', {
        time: getOsloTime(rollCall.startedAt),
      })}
      actionLabel={t('drafts.startOver')}
      onPress={confirmRestart}
    />
  );
}

export function RollCallScreen({route}) {
  const {t} = useTranslation();
  const {siteId} = route.params;
  const site = useRecord('site', siteId);
  const {query, toggleAccountedState, addPerson, restartRollCall} =
    useRollCall(siteId);
  /** @type {['add' | 'finish' | null, Function]} */
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  return (
    <Screen
      overline={site?.name}
      title={t('sites.rollCall.title')}
      footer={
        <Row wraps>
          <Button
            isFlexible
            variant="secondary"
            icon="plus"
            label={t('sites.people.addShort')}
            aria-label={t('sites.rollCall.add')}
            onPress={() => setSheet('add')}
          />
          <Button
            isFlexible
            icon="check"
            label={t('sites.rollCall.finish')}
            onPress={() => setSheet('finish')}
          />
        </Row>
      }>
      <QueryBoundary query={query}>
        {({rollCall, isResumed}) => (
          <>
            <RollCallChecklist
              key={rollCall.id}
              rollCall={rollCall}
              onToggle={toggleAccountedState}
              header={
                <>
                  {isResumed && (
                    <ResumedBanner
                      rollCall={rollCall}
                      onRestart={restartRollCall}
                    />
                  )}
                  <RollCallSummary rollCall={rollCall} />
                  <ListSyncStatus />
                </>
              }
            />
            {sheet === 'add' && (
              <AddUnlistedSheet
                rollCall={rollCall}
                onAdd={addPerson}
                onClosed={closeSheet}
              />
            )}
            {sheet === 'finish' && (
              <FinishSheet rollCall={rollCall} onDismissed={closeSheet} />
            )}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
