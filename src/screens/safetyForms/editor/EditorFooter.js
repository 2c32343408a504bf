import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {SubmitButton} from '@components/forms/Form';
import {Row} from '@components/layout/Stack';
import {createStep} from '@domain/safetyForms/formValues';

/** @returns {import('./SafetyFormEditor').EditorPage | null} The page that shows the first of `errors`. */
function findErrorPage(errors) {
  if (Array.isArray(errors.steps)) {
    return {stepIndex: errors.steps.findIndex(Boolean)};
  }
  return Object.keys(errors).length > 0 ? {anchor: 'top'} : null;
}

export function EditorFooter({stepIndex, onOpenPage}) {
  const {t} = useTranslation();
  const {values, setFieldValue, validateForm, submitForm} = useFormikContext();
  const isStepPage = Boolean(values.steps[stepIndex]);

  const addStep = () => {
    setFieldValue('steps', [...values.steps, createStep()], false);
    onOpenPage({stepIndex: values.steps.length});
  };
  const submitValues = async () => {
    const errorPage = findErrorPage(await validateForm());
    if (errorPage && errorPage.stepIndex !== stepIndex) {
      onOpenPage(errorPage);
    }
    await submitForm();
  };
  return (
    <Row wraps>
      {values.kind === 'sja' && (
        <Button
          isFlexible
          variant="secondary"
          icon="plus"
          label={t('safetyForms.addStep')}
          onPress={addStep}
        />
      )}
      <SubmitButton
        isFlexible
        icon={isStepPage ? 'draw' : 'check'}
        label={t(isStepPage ? 'safetyForms.signatures' : 'common.save')}
        onPress={submitValues}
      />
    </Row>
  );
}
