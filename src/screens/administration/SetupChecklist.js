import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import {AccentIcon} from '@components/cards/AccentIcon';
import {ListRow} from '@components/cards/ListRow';
import {RowGroup} from '@components/cards/RowGroup';
import {ProgressBar} from '@components/feedback/ProgressBar';
import {StatusBadge} from '@components/feedback/StatusBadge';
import {SectionHeader} from '@components/layout/SectionHeader';
import {Stack} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {useCompany, useHasRole} from '@hooks/useCurrentUser';
import {getTabDestination, TAB_ROUTES} from '@navigation/routes';
import {useConfirmation} from '@providers/ConfirmationProvider';
import {useSetupProgressQuery} from '@redux/administration/setup';
import {saveRecord} from '@redux/records';
import {CHECKLIST_ROUTES} from '@screens/checklists/routes';
import {PROJECT_ROUTES} from '@screens/projects/routes';
import {SITE_ROUTES} from '@screens/sites/routes';
import {ADMINISTRATION_ROUTES} from './routes';

const STEPS = [
  {
    entity: 'user',
    icon: 'account-group-outline',
    accent: 'certificates',
    destination: [ADMINISTRATION_ROUTES.users],
  },
  {
    entity: 'project',
    icon: 'briefcase-outline',
    accent: 'hours',
    destination: [PROJECT_ROUTES.list],
  },
  {
    entity: 'checklistTemplate',
    icon: 'clipboard-check-outline',
    accent: 'checklists',
    destination: [CHECKLIST_ROUTES.library],
  },
  {
    entity: 'machine',
    icon: 'excavator',
    accent: 'machines',
    destination: getTabDestination(TAB_ROUTES.machines),
  },
  {
    entity: 'site',
    icon: 'map-marker-check-outline',
    accent: 'sites',
    destination: [SITE_ROUTES.list],
  },
];

function StepRow({step, isDone}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<AccentIcon icon={step.icon} accent={step.accent} />}
      title={t(`setup.steps.${step.entity}`)}
      subtitle={!isDone && t(`setup.hints.${step.entity}`)}
      badges={
        isDone ? (
          <StatusBadge tone="success" icon="check" label={t('common.done')} />
        ) : undefined
      }
      onPress={() => navigation.navigate(...step.destination)}
    />
  );
}

/** Shows an administrator what a new company lacks, until all of it exists or they hide the list. */
export function SetupChecklist() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const requestConfirmation = useConfirmation();
  const company = useCompany();
  const isOffered = useHasRole('admin') && company && !company.isSetupDismissed;
  const {currentData: progress} = useSetupProgressQuery(undefined, {
    skip: !isOffered,
  });
  const doneCount = STEPS.filter(step => progress?.[step.entity]).length;
  if (!progress || doneCount === STEPS.length) {
    return null;
  }

  const dismissChecklist = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('setup.hideTitle'),
      message: t('setup.hideMessage'),
      confirmLabel: t('setup.confirmHide'),
    });
    if (isConfirmed) {
      await dispatch(
        saveRecord('company', {...company, isSetupDismissed: true}),
      );
    }
  };
  const progressText = t('setup.progress', {
    done: doneCount,
    total: STEPS.length,
  });
  return (
    <>
      <SectionHeader
        title={t('setup.title')}
        actionLabel={t('setup.hide')}
        onAction={dismissChecklist}
      />
      <RowGroup>
        <Stack gap="sm" style={styles.progress}>
          <AppText variant="captionStrong">{progressText}</AppText>
          <ProgressBar
            fraction={doneCount / STEPS.length}
            label={progressText}
          />
        </Stack>
        {STEPS.map(step => (
          <StepRow
            key={step.entity}
            step={step}
            isDone={progress[step.entity]}
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({progress: {paddingVertical: 14}});
