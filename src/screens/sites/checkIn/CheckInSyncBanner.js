import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Banner} from '@components/feedback/Banner';
import {saveRecord} from '@redux/records';
import {selectSyncErrorCode} from '@redux/syncSlice';

/** Shows that the server lacks a check-in. A refused one can be sent again without its GPS claim. */
export function CheckInSyncBanner({checkIn}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const hasSyncError = Boolean(useSelector(selectSyncErrorCode));
  if (checkIn.syncState === 'failed') {
    return (
      <Banner
        tone="danger"
        icon="cloud-alert-outline"
        message={t('sites.checkIn.refused')}
        actionLabel={t('sites.checkIn.sendAsManual')}
        onPress={() =>
          dispatch(saveRecord('checkIn', {...checkIn, method: 'manual'}))
        }
      />
    );
  }
  return checkIn.syncState === 'pending' && hasSyncError ? (
    <Banner
      tone="warning"
      icon="cloud-upload-outline"
      message={t('sites.checkIn.pending')}
    />
  ) : null;
}
