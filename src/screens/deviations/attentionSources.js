import {useTranslation} from 'react-i18next';
import {UNASSIGNED} from '@domain/deviations/deviation';
import {hasRole} from '@domain/roles';
import {listAssignedDeviations} from '@redux/deviations/deviationReads';
import {DeviationRow} from './DeviationRow';
import {useDueText} from './useDueText';

const MAX_UNASSIGNED_COUNT = 20;

function AssignedRow({item}) {
  const {t} = useTranslation();
  const dueText = useDueText(item);
  return (
    <DeviationRow
      deviation={item}
      subtitle={
        dueText
          ? `${t('deviations.unnumbered')} · ${dueText}`
          : t('deviations.assignedToYou')
      }
    />
  );
}

function UnassignedRow({item}) {
  const {t} = useTranslation();
  return (
    <DeviationRow deviation={item} subtitle={t('deviations.needsAssignee')} />
  );
}

/** @type {import('@navigation/features').AttentionSource} */
export const assignedSource = {
  name: 'assignedDeviations',
  entities: ['deviation'],
  listItems: ({reader}, {user}) => listAssignedDeviations(reader, user.id),
  Row: AssignedRow,
};

/**
 * Shows supervisors the reports that no assignee's Home lists.
 *
 * @type {import('@navigation/features').AttentionSource}
 */
export const unassignedSource = {
  name: 'unassignedDeviations',
  entities: ['deviation'],
  listItems: async ({reader}, {user}) =>
    hasRole(user, 'supervisor')
      ? reader.listRecords({
          entity: 'deviation',
          assigneeId: UNASSIGNED,
          status: 'open',
          isDescending: true,
          limit: MAX_UNASSIGNED_COUNT,
        })
      : [],
  Row: UnassignedRow,
};
