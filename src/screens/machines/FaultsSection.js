import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {AccentIcon} from '@components/cards/AccentIcon';
import {ListRow} from '@components/cards/ListRow';
import {RowGroup} from '@components/cards/RowGroup';
import {SectionHeader} from '@components/layout/SectionHeader';
import {UNRESOLVED_STATUSES} from '@domain/deviations/deviation';
import {useRecordsQuery} from '@redux/records';
import {DeviationRow} from '@screens/deviations/DeviationRow';
import {DEVIATION_ROUTES} from '@screens/deviations/routes';

const MAX_ROW_COUNT = 30;

/** The machine's deviations that are not closed. */
export function FaultsSection({machine}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: deviations} = useRecordsQuery({
    entity: 'deviation',
    parentId: machine.id,
    status: UNRESOLVED_STATUSES,
    isDescending: true,
    limit: MAX_ROW_COUNT,
  });
  return (
    <>
      <SectionHeader
        title={t('machines.faults.title')}
        actionLabel={machine.status === 'active' && t('machines.faults.report')}
        onAction={() =>
          navigation.navigate(DEVIATION_ROUTES.form, {
            prefill: {machineId: machine.id},
          })
        }
      />
      <RowGroup>
        {deviations?.map(deviation => (
          <DeviationRow key={deviation.id} deviation={deviation} />
        ))}
        {deviations?.length === 0 && (
          <ListRow
            leading={<AccentIcon icon="check" accent="checklists" />}
            title={t('machines.faults.empty')}
          />
        )}
      </RowGroup>
    </>
  );
}
