import {useTranslation} from 'react-i18next';
import {RecordBoundary} from '@components/feedback/QueryBoundary';

/** Calls `children` with the deviation that the params of `route` name. */
export function DeviationBoundary({route, children}) {
  const {t} = useTranslation();
  return (
    <RecordBoundary
      entity="deviation"
      id={route.params.deviationId}
      title={t('deviations.unnumbered')}>
      {children}
    </RecordBoundary>
  );
}
