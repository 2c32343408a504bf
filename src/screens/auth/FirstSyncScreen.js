import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from '@components/buttons/Button';
import {Banner} from '@components/feedback/Banner';
import {Spinner} from '@components/feedback/Spinner';
import {Row} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {useCompany} from '@hooks/useCurrentUser';
import {useFormat} from '@hooks/useFormat';
import {syncNow} from '@redux/outbox';
import {selectSyncStatus} from '@redux/syncSlice';
import {SignOutButton} from '@screens/settings/SignOutButton';
import {BrandLayout} from './BrandLayout';

export function FirstSyncScreen() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {formatError, formatNumber} = useFormat();
  const company = useCompany();
  const {error, pulledCount} = useSelector(selectSyncStatus);
  return (
    <BrandLayout title={t('auth.loadingCompany', {name: company?.name ?? ''})}>
      <AppText color="muted">{t('auth.firstSyncHint')}</AppText>
      <Row gap="md">
        {!error && <Spinner />}
        <AppText variant="strong">
          {t('auth.recordsLoaded', {number: formatNumber(pulledCount)})}
        </AppText>
      </Row>
      {error && (
        <>
          <Banner role="alert" tone="danger" message={formatError(error)} />
          <Button
            icon="refresh"
            label={t('common.retry')}
            onPress={() => dispatch(syncNow())}
          />
        </>
      )}
      <SignOutButton />
    </BrandLayout>
  );
}
