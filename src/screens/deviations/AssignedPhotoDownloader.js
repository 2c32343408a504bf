import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {
  prefetchPhotos,
  useAssignedPhotoKeysQuery,
} from '@redux/deviations/assignedPhotos';
import {selectIsOnline} from '@redux/syncSlice';

/** Downloads the photos of the user's assigned deviations, so that they are available offline. */
export function AssignedPhotoDownloader() {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const {data: photoKeys} = useAssignedPhotoKeysQuery();
  useEffect(() => {
    if (isOnline && photoKeys) {
      dispatch(prefetchPhotos(photoKeys));
    }
  }, [dispatch, isOnline, photoKeys]);
  return null;
}
