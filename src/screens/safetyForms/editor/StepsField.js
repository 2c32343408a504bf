import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {Card} from '@components/cards/Card';
import {ListRow} from '@components/cards/ListRow';
import {FieldFrame, useFormField} from '@components/forms/FieldFrame';
import {Select} from '@components/inputs/Select';
import {Row, Stack} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {Icon} from '@components/text/Icon';
import {getFormTitle} from '@domain/safetyForms/form';
import {copyAnalysis} from '@domain/safetyForms/formValues';
import {translateLines} from '@domain/safetyForms/phrases';
import {findStepErrorCode, getRiskScore} from '@domain/safetyForms/risk';
import {useFormat} from '@hooks/useFormat';
import {useRecordsQuery} from '@redux/records';
import {RiskBadge} from '../badges';
import {NumberCircle} from '../NumberedHeading';

// An older SJA is found in the list, and copied from its own screen.
const RECENT_SJA_COUNT = 50;

function EarlierAnalysisSelect() {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const {values, setValues} = useFormikContext();
  const {data: recentForms = []} = useRecordsQuery({
    entity: 'safetyForm',
    kind: 'sja',
    isDescending: true,
    limit: RECENT_SJA_COUNT,
  });
  const forms = recentForms.filter(form => form.steps.length > 0);
  const copyForm = formId =>
    setValues(
      copyAnalysis(
        values,
        forms.find(form => form.id === formId),
      ),
    );
  return forms.length > 0 ? (
    <Select
      icon="content-copy"
      label={t('safetyForms.earlierAnalyses')}
      placeholder={t('safetyForms.copyEarlier')}
      searchPlaceholder={t('common.search')}
      options={forms.map(form => ({
        value: form.id,
        label: getFormTitle(form, t),
        description: `${formatDate(form.date)} · ${t('safetyForms.stepCount', {count: form.steps.length})}`,
      }))}
      value=""
      onChange={copyForm}
    />
  ) : null;
}

function StepSummaryCard({step, number, onPress}) {
  const {t, i18n} = useTranslation();
  const errorCode = findStepErrorCode(step);
  return (
    <Card onPress={onPress}>
      <Stack gap="sm">
        <ListRow
          isFlush
          leading={<NumberCircle number={number} />}
          title={step.task.trim() || t('safetyForms.stepNumber', {number})}
          subtitle={translateLines(step.hazard, i18n.language)}
          trailing={<Icon name="chevron-right" color="muted" />}
        />
        <Row wraps>
          <RiskBadge score={getRiskScore(step)} />
          {errorCode && (
            <AppText variant="captionStrong" color="danger">
              {t(`errors.${errorCode}`)}
            </AppText>
          )}
        </Row>
      </Stack>
    </Card>
  );
}

export function StepsField({onOpenStep}) {
  const {t} = useTranslation();
  const field = useFormField('steps');
  const isEmpty = field.value.length === 0;
  return (
    <FieldFrame
      field={field}
      label={t('safetyForms.steps')}
      hint={isEmpty && t('safetyForms.stepsHint')}>
      {isEmpty ? (
        <EarlierAnalysisSelect />
      ) : (
        <Stack gap="sm">
          {field.value.map((step, index) => (
            <StepSummaryCard
              key={index}
              step={step}
              number={index + 1}
              onPress={() => onOpenStep(index)}
            />
          ))}
        </Stack>
      )}
    </FieldFrame>
  );
}
