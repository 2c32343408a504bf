import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {AccentIcon} from '@components/cards/AccentIcon';
import {ListRow} from '@components/cards/ListRow';
import {RowGroup} from '@components/cards/RowGroup';
import {Banner} from '@components/feedback/Banner';
import {SectionHeader} from '@components/layout/SectionHeader';
import {getOsloDate} from '@domain/calendar';
import {translateStarterText} from '@domain/checklists/starterTexts';
import {MACHINE_CHECK_KINDS} from '@domain/machines/checks';
import {useHasRole} from '@hooks/useCurrentUser';
import {useFormat} from '@hooks/useFormat';
import {useCheckTemplatesQuery} from '@redux/machines/queries';
import {CheckStatusBadge} from './MachineStatusBadge';
import {MACHINE_ROUTES} from './routes';
import {useStartCheck} from './useStartCheck';

const KIND_ICONS = {
  machineDaily: 'calendar-today-outline',
  machineWeekly: 'calendar-week-outline',
  machineMonthly: 'calendar-month-outline',
};
const STATUS_ACCENTS = {
  done: 'checklists',
  due: 'machines',
  overdue: 'deviations',
};

function ScheduledChecks({checks, onStart}) {
  const {t} = useTranslation();
  const {formatRelativeDate} = useFormat();
  return (
    <RowGroup>
      {checks.map(check => (
        <ListRow
          key={check.kind}
          leading={
            <AccentIcon
              icon={KIND_ICONS[check.kind]}
              accent={STATUS_ACCENTS[check.status]}
            />
          }
          title={t(`machines.checks.${check.kind}.title`)}
          subtitle={
            check.submittedAt
              ? t('machines.checks.lastDone', {
                  date: formatRelativeDate(getOsloDate(check.submittedAt)),
                })
              : t('machines.checks.neverDone')
          }
          badges={<CheckStatusBadge check={check} />}
          onPress={() => onStart(check.templateId)}
        />
      ))}
    </RowGroup>
  );
}

/** A machine without templates of its own can be checked with any of the company's. */
function UnscheduledChecks({machineId, onStart}) {
  const {t, i18n} = useTranslation();
  const navigation = useNavigation();
  const actionProps = useHasRole('supervisor') && {
    actionLabel: t('machines.checks.chooseTemplates'),
    onPress: () => navigation.navigate(MACHINE_ROUTES.form, {machineId}),
  };
  const {data: templates = []} = useCheckTemplatesQuery();
  const orderedTemplates = MACHINE_CHECK_KINDS.flatMap(kind =>
    templates.filter(template => template.kind === kind),
  );
  return (
    <>
      <Banner
        tone="info"
        message={t('machines.checks.unscheduled')}
        {...actionProps}
      />
      <RowGroup>
        {orderedTemplates.map(({id, kind, name}) => (
          <ListRow
            key={id}
            leading={
              <AccentIcon icon={KIND_ICONS[kind]} accent="administration" />
            }
            title={translateStarterText(name, i18n.language)}
            onPress={() => onStart(id)}
          />
        ))}
      </RowGroup>
    </>
  );
}

/** @param {{machine: object, checks: import('@domain/machines/checks').Check[]}} props */
export function ChecksSection({machine, checks}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const startCheck = useStartCheck(machine);
  const openHistory = () =>
    navigation.navigate(MACHINE_ROUTES.history, {machineId: machine.id});
  if (machine.status === 'archived') {
    return (
      <RowGroup>
        <ListRow
          leading={<AccentIcon icon="history" accent="administration" />}
          title={t('machines.history.title')}
          onPress={openHistory}
        />
      </RowGroup>
    );
  }
  return (
    <>
      <SectionHeader
        title={t('machines.checks.title')}
        actionLabel={t('machines.history.open')}
        onAction={openHistory}
      />
      {checks.length > 0 ? (
        <ScheduledChecks checks={checks} onStart={startCheck} />
      ) : (
        <UnscheduledChecks machineId={machine.id} onStart={startCheck} />
      )}
    </>
  );
}
