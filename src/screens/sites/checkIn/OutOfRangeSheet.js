import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet} from '@components/bottomSheets/BottomSheet';
import {Button} from '@components/buttons/Button';
import {Banner} from '@components/feedback/Banner';
import {formatDistance, getProximity} from '@domain/sites/proximity';
import {useFormat} from '@hooks/useFormat';
import {ScanButton} from '../ScanButton';
import {SiteRow} from '../SiteRow';

/**
 * Refuses a GPS check-in. It opens when mounted.
 *
 * @param {object} props
 * @param {import('@redux/sites/checkIns').Arrival} props.arrival
 * @param {(choice: 'retry' | 'scan' | 'cancel') => void} props.onClosed
 */
export function OutOfRangeSheet({arrival: {site, position}, onClosed}) {
  const {t} = useTranslation();
  const format = useFormat();
  const [choice, setChoice] = useState(null);
  const {distanceM, range} = getProximity(site, position);
  return (
    <BottomSheet
      isVisible={!choice}
      title={t(`sites.nearby.${range}.title`)}
      onClose={() => setChoice('cancel')}
      onHidden={() => onClosed(choice)}
      footer={
        <>
          <ScanButton onPress={() => setChoice('scan')} />
          <Button
            variant="secondary"
            icon="crosshairs-gps"
            label={t('common.retry')}
            onPress={() => setChoice('retry')}
          />
        </>
      }>
      <SiteRow isFlush site={site} onPress={undefined} />
      <Banner
        role="alert"
        tone={range === 'outside' ? 'danger' : 'warning'}
        icon="map-marker-distance"
        message={t(`sites.nearby.${range}.message`, {
          distance: formatDistance(distanceM, format),
          accuracy: formatDistance(position.accuracyM, format),
          radius: formatDistance(site.radiusM, format),
        })}
      />
    </BottomSheet>
  );
}
