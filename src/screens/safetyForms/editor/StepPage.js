import {useTranslation} from 'react-i18next';
import {RowGroup} from '@components/cards/RowGroup';
import {FieldError, useFormField} from '@components/forms/FieldFrame';
import {TextField} from '@components/forms/TextField';
import {OptionRow} from '@components/inputs/OptionRow';
import {SuggestionChips} from '@components/inputs/SuggestionChips';
import {Stack} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {isMeasureMissing} from '@domain/safetyForms/risk';
import {
  hasMeasure,
  listHazardSuggestions,
  listMeasureSuggestions,
  toggleMeasure,
} from '@domain/safetyForms/suggestions';
import {RiskMatrix} from './RiskMatrix';
import {ScrollAnchor} from './ScrollAnchor';
import {SignedWarning} from './SignedWarning';
import {StepActions} from './StepActions';

export function StepPage({stepIndex, onOpenPage}) {
  const {t, i18n} = useTranslation();
  const {language} = i18n;
  const name = `steps.${stepIndex}`;
  const {value: step, setValue} = useFormField(name);
  const updateStep = changes => setValue({...step, ...changes});
  const hazardSuggestions = listHazardSuggestions(step, language);
  return (
    <ScrollAnchor isActive>
      <SignedWarning />
      <TextField
        name={`${name}.task`}
        label={t('safetyForms.task')}
        placeholder={t('safetyForms.taskPlaceholder')}
      />
      <Stack gap="sm">
        <TextField
          name={`${name}.hazard`}
          label={t('safetyForms.hazard')}
          placeholder={t('safetyForms.hazardPlaceholder')}
        />
        {hazardSuggestions.length > 0 && (
          <SuggestionChips
            suggestions={hazardSuggestions}
            onSelect={hazard => updateStep({hazard})}
          />
        )}
      </Stack>
      <RiskMatrix rating={step} onChange={updateStep} />
      <Stack gap="xs">
        <TextField
          multiline
          name={`${name}.measures`}
          label={t('safetyForms.measures')}
          placeholder={t('safetyForms.measuresPlaceholder')}
          hasError={isMeasureMissing(step)}
        />
        {isMeasureMissing(step) && (
          <FieldError message={t('errors.measure_required')} />
        )}
      </Stack>
      <Stack gap="xs">
        <AppText variant="label">{t('safetyForms.suggestedMeasures')}</AppText>
        <RowGroup>
          {listMeasureSuggestions(step.hazard, language).map(measure => (
            <OptionRow
              key={measure}
              role="checkbox"
              title={measure}
              isSelected={hasMeasure(step.measures, measure, language)}
              onPress={() =>
                updateStep({
                  measures: toggleMeasure(step.measures, measure, language),
                })
              }
            />
          ))}
        </RowGroup>
      </Stack>
      <StepActions stepIndex={stepIndex} onOpenPage={onOpenPage} />
    </ScrollAnchor>
  );
}
