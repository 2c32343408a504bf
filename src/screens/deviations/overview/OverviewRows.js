import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ListRow} from '@components/cards/ListRow';
import {StatusBadge} from '@components/feedback/StatusBadge';
import {countDaysBetween} from '@domain/calendar';
import {getProjectLabel} from '@domain/projects';
import {joinTexts} from '@domain/text';
import {useToday} from '@hooks/useNow';
import {useRecord} from '@redux/records';
import {DeviationRow} from '../DeviationRow';
import {OverdueBadge} from '../DeviationStatusBadge';
import {DEVIATION_ROUTES} from '../routes';

export function OverdueRow({deviation}) {
  const {t} = useTranslation();
  const assignee = useRecord('user', deviation.assigneeId);
  const count = countDaysBetween(deviation.dueOn, useToday());
  return (
    <DeviationRow
      deviation={deviation}
      subtitle={assignee?.name ?? t('deviations.unassigned')}
      badges={<OverdueBadge label={t('safetyOverview.dayCount', {count})} />}
    />
  );
}

function BacklogBadge({overdueCount, unresolvedCount}) {
  const {t} = useTranslation();
  if (overdueCount > 0) {
    return (
      <OverdueBadge
        label={t('safetyOverview.overdueCount', {number: overdueCount})}
      />
    );
  }
  return unresolvedCount > 0 ? (
    <StatusBadge
      tone="warning"
      icon="alert-circle-outline"
      label={t('safetyOverview.unresolvedCount', {count: unresolvedCount})}
    />
  ) : (
    <StatusBadge
      tone="success"
      icon="check"
      label={t('safetyOverview.allClosed')}
    />
  );
}

/** Opens the overview of its project, for the same period. */
export function ProjectSummaryRow({summary, periodOffset}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {projectId, reportedCount, daysToClose} = summary;
  const project = useRecord('project', projectId);
  const details = [
    t('safetyOverview.reportedCount', {count: reportedCount}),
    daysToClose !== null &&
      t('safetyOverview.closedIn', {
        duration: t('safetyOverview.dayCount', {count: daysToClose}),
      }),
  ];
  const openProject = () =>
    navigation.push(DEVIATION_ROUTES.overview, {projectId, periodOffset});
  return (
    <ListRow
      title={
        project === null ? t('common.noProject') : getProjectLabel(project)
      }
      subtitle={joinTexts(details)}
      badges={<BacklogBadge {...summary} />}
      onPress={project ? openProject : undefined}
    />
  );
}
