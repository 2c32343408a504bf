import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {useMediaUriQuery} from '@redux/media';
import {selectIsOnline} from '@redux/syncSlice';

/** Queries the URI of a media file, and tries again when the phone reconnects. */
export function useMediaUri(key) {
  const isOnline = useSelector(selectIsOnline);
  const query = useMediaUriQuery(key);
  const {refetch} = query;
  useEffect(() => {
    if (isOnline) {
      refetch();
    }
  }, [isOnline, refetch]);
  return query;
}
