import {useTranslation} from 'react-i18next';
import {SubmitButton} from '@components/forms/Form';
import {Row, Stack} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {sumTotalNok} from '@domain/trips/allowance';
import {useTripFormat} from './useTripFormat';
import {useTripPreview} from './useTripPreview';

/** Keeps the running total in view beside the form's button. Other props go to `SubmitButton`. */
export function TripFormFooter({trip, ...buttonProps}) {
  const {t} = useTranslation();
  const {formatKroner} = useTripFormat();
  const preview = useTripPreview(trip);
  return (
    <Row wraps gap="lg">
      {preview?.rates && (
        <Stack accessible gap="none">
          <AppText variant="caption" color="muted">
            {t('common.total')}
          </AppText>
          <AppText variant="title">
            {formatKroner(sumTotalNok([preview]))}
          </AppText>
        </Stack>
      )}
      <SubmitButton isFlexible {...buttonProps} />
    </Row>
  );
}
