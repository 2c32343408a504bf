import {useTranslation} from 'react-i18next';
import {AccentIcon} from '@components/cards/AccentIcon';
import {Card} from '@components/cards/Card';
import {Banner} from '@components/feedback/Banner';
import {SyncStateBadge} from '@components/feedback/SyncStateBadge';
import {Row, Stack} from '@components/layout/Stack';
import {PhotoGrid} from '@components/media/PhotoGrid';
import {AppText} from '@components/text/AppText';
import {LabelledText} from '@components/text/LabelledText';
import {listReportTexts} from '@domain/deviations/descriptions';
import {isIncident, isOverdue} from '@domain/deviations/deviation';
import {translatePresetTitle} from '@domain/presets';
import {useFormat} from '@hooks/useFormat';
import {useToday} from '@hooks/useNow';
import {TYPE_APPEARANCES} from '../appearances';
import {DeviationStatusBadge, OverdueBadge} from '../DeviationStatusBadge';

const MAX_LARGE_PHOTO_COUNT = 2;

export function ReportCard({deviation}) {
  const {t} = useTranslation();
  const {formatRelativeDateTime} = useFormat();
  const today = useToday();
  const {type, photoKeys, occurredAt} = deviation;
  return (
    <Card>
      <Row gap="md">
        <AccentIcon {...TYPE_APPEARANCES[type]} />
        <Stack isFlexible gap="none">
          <AppText selectable role="heading" variant="heading">
            {translatePresetTitle(t, deviation.title)}
          </AppText>
          <AppText variant="caption" color="muted">
            {`${t(`deviations.types.${type}`)} · ${formatRelativeDateTime(occurredAt)}`}
          </AppText>
        </Stack>
      </Row>
      <Row wraps>
        <DeviationStatusBadge status={deviation.status} />
        {isOverdue(deviation, today) && <OverdueBadge />}
        <SyncStateBadge record={deviation} />
      </Row>
      {photoKeys.length > 0 && (
        <PhotoGrid
          photoKeys={photoKeys}
          isLarge={photoKeys.length <= MAX_LARGE_PHOTO_COUNT}
        />
      )}
      {listReportTexts(t, deviation).map(([label, text]) => (
        <LabelledText key={label} label={label} value={text} />
      ))}
      {isIncident(deviation) && (
        <Banner
          tone="neutral"
          icon="lock-outline"
          message={t('deviations.incidentReaders')}
        />
      )}
    </Card>
  );
}
