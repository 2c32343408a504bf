import {useTranslation} from 'react-i18next';
import {useRecordQuery} from '@redux/records';
import {translateError} from '@translations/formatters';
import {Screen} from '../layout/Screen';
import {EmptyState} from './EmptyState';
import {Skeleton} from './Skeleton';

/** Calls `children` with the data of `query`, or shows its loading or error state. */
export function QueryBoundary({query, children}) {
  const {t, i18n} = useTranslation();
  if (query.isError) {
    const isOffline = query.error.code === 'unreachable';
    return (
      <EmptyState
        icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
        accent={isOffline ? 'machines' : 'deviations'}
        title={t('common.loadFailed')}
        message={translateError(i18n, query.error)}
        action={{
          label: t('common.retry'),
          icon: 'refresh',
          onPress: query.refetch,
        }}
      />
    );
  }
  return query.data === undefined ? <Skeleton /> : children(query.data);
}

/**
 * Calls `children` with a record, for a screen that is about it. Until then, or if the record
 * is gone, it shows a screen with `title`.
 */
export function RecordBoundary({entity, id, title, children}) {
  const {t} = useTranslation();
  const query = useRecordQuery({entity, id});
  if (query.data) {
    return children(query.data);
  }
  return (
    <Screen title={title}>
      <QueryBoundary query={query}>
        {() => (
          <EmptyState
            icon="file-hidden"
            accent="administration"
            title={t('common.notFound')}
            message={t('common.notFoundHint')}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
