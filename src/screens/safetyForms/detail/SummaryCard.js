import {useTranslation} from 'react-i18next';
import {AccentIcon} from '@components/cards/AccentIcon';
import {Card} from '@components/cards/Card';
import {SyncStateBadge} from '@components/feedback/SyncStateBadge';
import {Columns, Row, Stack} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {LabelledText} from '@components/text/LabelledText';
import {getProjectLabel} from '@domain/projects';
import {getFormTitle} from '@domain/safetyForms/form';
import {getHighestRiskScore} from '@domain/safetyForms/risk';
import {joinTexts} from '@domain/text';
import {useFormat} from '@hooks/useFormat';
import {useRecord} from '@redux/records';
import {FormStatusBadge, RiskBadge} from '../badges';
import {KIND_ICONS} from '../kinds';

export function SummaryCard({form}) {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const project = useRecord('project', form.projectId);
  const author = useRecord('user', form.userId);
  return (
    <Card>
      <Row gap="md">
        <AccentIcon icon={KIND_ICONS[form.kind]} accent="safetyForms" />
        <Stack gap="none" isFlexible>
          <AppText role="heading" variant="heading">
            {getFormTitle(form, t)}
          </AppText>
          <AppText variant="caption" color="muted">
            {joinTexts([getProjectLabel(project), form.locationText])}
          </AppText>
        </Stack>
      </Row>
      <Row wraps>
        <FormStatusBadge form={form} />
        <RiskBadge score={getHighestRiskScore(form.steps)} />
        <SyncStateBadge record={form} />
      </Row>
      <Columns>
        <LabelledText
          label={t('common.date')}
          value={formatDate(form.date, 'full')}
        />
        <LabelledText label={t('safetyForms.author')} value={author?.name} />
      </Columns>
    </Card>
  );
}
