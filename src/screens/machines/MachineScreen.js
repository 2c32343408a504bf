import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@components/buttons/IconButton';
import {Screen} from '@components/layout/Screen';
import {UnderlineTabs} from '@components/layout/UnderlineTabs';
import {useHasRole} from '@hooks/useCurrentUser';
import {HolderCertificates} from '@screens/certificates/HolderCertificates';
import {MachineBoundary} from './MachineBoundary';
import {MaintenanceView} from './MaintenanceView';
import {OverviewView} from './OverviewView';
import {MACHINE_ROUTES} from './routes';

export function MachineScreen({navigation, route}) {
  const {t} = useTranslation();
  const isSupervisor = useHasRole('supervisor');
  const [section, setSection] = useState('overview');
  const {machineId} = route.params;
  return (
    <MachineBoundary>
      {machine => (
        <Screen
          title={machine.name}
          actions={
            <>
              {isSupervisor && (
                <IconButton
                  icon="pencil-outline"
                  label={t('machines.edit')}
                  onPress={() =>
                    navigation.navigate(MACHINE_ROUTES.form, {machineId})
                  }
                />
              )}
              <IconButton
                icon="qrcode"
                label={t('machines.label.title')}
                onPress={() =>
                  navigation.navigate(MACHINE_ROUTES.label, {machineId})
                }
              />
            </>
          }
          tabs={
            <UnderlineTabs
              tabs={[
                {value: 'overview', label: t('machines.overview')},
                {value: 'maintenance', label: t('machines.maintenance.title')},
                {value: 'certificates', label: t('certificates.title')},
              ]}
              value={section}
              onChange={setSection}
            />
          }>
          {section === 'overview' && <OverviewView machine={machine} />}
          {section === 'maintenance' && <MaintenanceView machine={machine} />}
          {section === 'certificates' && (
            <HolderCertificates
              holder={{machineId}}
              emptyMessage={t('machines.noCertificatesHint')}
            />
          )}
        </Screen>
      )}
    </MachineBoundary>
  );
}
