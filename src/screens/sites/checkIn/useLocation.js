import {useCallback, useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {readPosition} from '@redux/position';
import {usePermission} from '../usePermission';

/** `position` is undefined until the first attempt ends, and null if that gave no fix. */
export function useLocation() {
  const dispatch = useDispatch();
  const isAllowed = usePermission('location');
  const [state, setState] = useState({isLocating: true});
  const refreshPosition = useCallback(async () => {
    setState(current => ({...current, isLocating: true}));
    const position = await dispatch(readPosition());
    setState({position, isLocating: false});
    return position;
  }, [dispatch]);

  useEffect(() => {
    if (isAllowed) {
      refreshPosition();
    }
  }, [isAllowed, refreshPosition]);
  return {...state, isDenied: isAllowed === false, refreshPosition};
}
