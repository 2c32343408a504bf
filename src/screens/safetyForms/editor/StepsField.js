import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {ListRow} from '@components/cards/ListRow';
import {RowGroup} from '@components/cards/RowGroup';
import {FieldFrame, useFormField} from '@components/forms/FieldFrame';
import {Select} from '@components/inputs/Select';
import {AppText} from '@components/text/AppText';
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

function StepRow({step, number, onPress}) {
  const {t, i18n} = useTranslation();
  return (
    <ListRow
      leading={<NumberCircle number={number} />}
      title={step.task.trim() || t('safetyForms.stepNumber', {number})}
      subtitle={translateLines(step.hazard, i18n.language)}
      trailing={
        <>
          <RiskBadge score={getRiskScore(step)} />
          {findStepErrorCode(step) && (
            <AppText variant="captionStrong" color="danger">
              {t('safetyForms.incomplete')}
            </AppText>
          )}
        </>
      }
      onPress={onPress}
    />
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
        <RowGroup>
          {field.value.map((step, index) => (
            <StepRow
              key={index}
              step={step}
              number={index + 1}
              onPress={() => onOpenStep(index)}
            />
          ))}
        </RowGroup>
      )}
    </FieldFrame>
  );
}
