import {useRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {RecordBoundary} from '@components/feedback/QueryBoundary';

/** Calls `children` with the machine that the route's `machineId` names. */
export function MachineBoundary({children}) {
  const {t} = useTranslation();
  const {machineId} = useRoute().params;
  return (
    <RecordBoundary
      key={machineId}
      entity="machine"
      id={machineId}
      title={t('machines.machine')}>
      {children}
    </RecordBoundary>
  );
}
