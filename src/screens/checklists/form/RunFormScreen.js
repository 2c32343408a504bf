import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {EmptyState} from '@components/feedback/EmptyState';
import {QueryBoundary} from '@components/feedback/QueryBoundary';
import {Screen} from '@components/layout/Screen';
import {useDefaultProjectId} from '@hooks/useDefaultProjectId';
import {useRunFormQuery} from '@redux/checklists/queries';
import {refreshRunDrafts} from '@redux/checklists/runDrafts';
import {createId} from '@utils/ids';
import {RunForm} from './RunForm';

function RunFormLoader({params}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  // requestId gives each opening of the form its own cache entry.
  const [request] = useState(() => ({
    ...params,
    runId: params.runId ?? createId(),
    requestId: createId(),
  }));
  const query = useRunFormQuery(request);

  useEffect(() => () => dispatch(refreshRunDrafts()), [dispatch]);

  if (query.data) {
    return <RunForm {...query.data} />;
  }
  return (
    <Screen title={t('checklists.kinds.checklist')}>
      <QueryBoundary query={query}>
        {() => (
          <EmptyState
            icon="clipboard-off-outline"
            accent="administration"
            title={t('common.notFound')}
            message={t('checklists.formUnavailable')}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

export function RunFormScreen({route: {params}}) {
  const defaultProjectId = useDefaultProjectId();
  if (defaultProjectId === undefined) {
    return null;
  }
  const projectId = params.projectId || defaultProjectId;
  return <RunFormLoader params={{...params, projectId}} />;
}
