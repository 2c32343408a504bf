import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {
  addPeople,
  togglePerson,
  toRollCallPerson,
} from '@domain/sites/rollCall';
import {useServices} from '@providers/ServicesProvider';
import {useToast} from '@providers/ToastProvider';
import {runQuery} from '@redux/queries';
import {useOpenStaysQuery} from '@redux/sites/queries';
import {
  discardRollCall,
  openRollCall,
  storeRollCall,
} from '@redux/sites/rollCalls';

/**
 * Holds a site's roll call in progress. `query.data` is `{rollCall, isResumed}`. Each change is
 * stored at once, and people whose check-in syncs meanwhile join as missing.
 */
export function useRollCall(siteId) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const {clock} = useServices();
  const {data: stays = []} = useOpenStaysQuery(siteId);
  const [{data, error}, setResult] = useState({});

  const loadRollCall = useCallback(
    async () => setResult(await runQuery(() => dispatch(openRollCall(siteId)))),
    [dispatch, siteId],
  );
  useEffect(() => {
    loadRollCall();
  }, [loadRollCall]);

  const rollCall =
    data && addPeople(data.rollCall, stays.map(toRollCallPerson));
  const changeRollCall = changed => {
    setResult({data: {...data, rollCall: changed}});
    dispatch(storeRollCall(changed)).catch(() =>
      showToast(t('drafts.notSaved'), 'danger'),
    );
  };
  return {
    query: {
      data: data && {...data, rollCall},
      error,
      isError: Boolean(error),
      refetch: loadRollCall,
    },
    toggleAccountedState: person =>
      changeRollCall(togglePerson(rollCall, person.id, clock.now())),
    addPerson: person => changeRollCall(addPeople(rollCall, [person])),
    async restartRollCall() {
      await dispatch(discardRollCall(siteId));
      await loadRollCall();
    },
  };
}
