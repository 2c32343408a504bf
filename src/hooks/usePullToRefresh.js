import {useState} from 'react';
import {RefreshControl} from 'react-native';
import {useDispatch} from 'react-redux';
import {useTheme} from '@providers/ThemeProvider';
import {syncNow} from '@redux/outbox';

/** Returns a `refreshControl` element that syncs. */
export function usePullToRefresh() {
  const dispatch = useDispatch();
  const {colors} = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refreshRecords = async () => {
    setIsRefreshing(true);
    await dispatch(syncNow());
    setIsRefreshing(false);
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshRecords}
      tintColor={colors.link}
      colors={[colors.primary]}
    />
  );
}
