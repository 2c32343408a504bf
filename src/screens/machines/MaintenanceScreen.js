import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccentIcon} from '@components/cards/AccentIcon';
import {Card} from '@components/cards/Card';
import {ListRow} from '@components/cards/ListRow';
import {Banner} from '@components/feedback/Banner';
import {RecordBoundary} from '@components/feedback/QueryBoundary';
import {SyncStateBadge} from '@components/feedback/SyncStateBadge';
import {Screen} from '@components/layout/Screen';
import {ScrollBody} from '@components/layout/ScrollBody';
import {LabelledText} from '@components/text/LabelledText';
import {
  canEditMaintenance,
  createMaintenance,
} from '@domain/machines/maintenance';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useServices} from '@providers/ServicesProvider';
import {useRecord} from '@redux/records';
import {MachineBoundary} from './MachineBoundary';
import {MaintenanceForm} from './MaintenanceForm';
import {MAINTENANCE_APPEARANCES} from './MaintenanceRow';
import {useMaintenanceTexts} from './useMaintenanceTexts';

function LockedMaintenance({machine, maintenance}) {
  const {t} = useTranslation();
  const texts = useMaintenanceTexts(maintenance);
  const author = useRecord('user', maintenance.userId);
  const isRelease = maintenance.kind === 'release';
  return (
    <Screen overline={machine.name} title={texts.kind}>
      <ScrollBody>
        <Card>
          <ListRow
            isFlush
            leading={
              <AccentIcon {...MAINTENANCE_APPEARANCES[maintenance.kind]} />
            }
            title={texts.date}
            subtitle={author?.name}
            badges={<SyncStateBadge record={maintenance} />}
          />
          <LabelledText
            label={t('machines.maintenance.description')}
            value={maintenance.description}
          />
          <LabelledText
            label={t('machines.hoursMeter')}
            value={texts.hoursAt}
          />
          <LabelledText
            label={t('machines.maintenance.cost')}
            value={texts.cost}
          />
          <LabelledText
            label={t('machines.service.next')}
            value={texts.nextService}
          />
        </Card>
        <Banner
          tone="neutral"
          icon="lock-outline"
          message={t(
            isRelease
              ? 'machines.release.locked'
              : 'machines.maintenance.locked',
          )}
        />
      </ScrollBody>
    </Screen>
  );
}

function NewMaintenance({machine}) {
  const {clock} = useServices();
  const user = useCurrentUser();
  const [maintenance] = useState(() =>
    createMaintenance({user, now: clock.now(), machineId: machine.id}),
  );
  return <MaintenanceForm isNew machine={machine} maintenance={maintenance} />;
}

function StoredMaintenance({machine, id}) {
  const {t} = useTranslation();
  const user = useCurrentUser();
  return (
    <RecordBoundary
      entity="maintenance"
      id={id}
      title={t('machines.maintenance.title')}>
      {maintenance =>
        canEditMaintenance(maintenance, user) ? (
          <MaintenanceForm machine={machine} maintenance={maintenance} />
        ) : (
          <LockedMaintenance machine={machine} maintenance={maintenance} />
        )
      }
    </RecordBoundary>
  );
}

export function MaintenanceScreen({route}) {
  const {maintenanceId} = route.params;
  return (
    <MachineBoundary>
      {machine =>
        maintenanceId ? (
          <StoredMaintenance machine={machine} id={maintenanceId} />
        ) : (
          <NewMaintenance machine={machine} />
        )
      }
    </MachineBoundary>
  );
}
