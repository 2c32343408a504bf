import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ListRow} from '@components/cards/ListRow';
import {StatusBadge} from '@components/feedback/StatusBadge';
import {
  DEFICIENCY_STATUSES,
  getDeficiencyTone,
} from '@domain/inspection/deficiencies';
import {describeDeficiency} from '@domain/inspection/descriptions';
import {useHasRole} from '@hooks/useCurrentUser';
import {useFormat} from '@hooks/useFormat';
import {STATUS_ICONS} from './appearances';
import {getCorrectionDestination} from './destinations';

/** @param {{deficiency: import('@domain/inspection/deficiencies').Deficiency}} props */
export function DeficiencyRow({deficiency}) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isAdmin = useHasRole('admin');
  const {title, problem, status} = describeDeficiency({t, format}, deficiency);
  return (
    <ListRow
      title={title}
      subtitle={problem}
      badges={
        <StatusBadge
          tone={getDeficiencyTone(deficiency)}
          icon={STATUS_ICONS[DEFICIENCY_STATUSES[deficiency.kind]]}
          label={status}
        />
      }
      onPress={() =>
        navigation.navigate(...getCorrectionDestination(deficiency, isAdmin))
      }
    />
  );
}
