import {swap} from 'formik';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {useFormField} from '@components/forms/FieldFrame';
import {Columns} from '@components/layout/Stack';
import {useRemoveElement} from './useRemoveElement';

/** Opens a neighbouring step, or moves or removes this one. */
export function StepActions({stepIndex, onOpenPage}) {
  const {t} = useTranslation();
  const field = useFormField('steps');
  const removeElement = useRemoveElement(
    field,
    t('safetyForms.removeStepTitle'),
  );
  const isFirst = stepIndex === 0;
  const isLast = stepIndex === field.value.length - 1;

  const openNeighbor = offset => onOpenPage({stepIndex: stepIndex + offset});
  const moveStepUp = () => {
    field.setValue(swap(field.value, stepIndex, stepIndex - 1));
    openNeighbor(-1);
  };
  const removeStep = async () => {
    if (await removeElement(stepIndex)) {
      onOpenPage({anchor: 'steps'});
    }
  };
  return (
    <>
      <Columns gap="sm">
        {!isFirst && (
          <Button
            isCompact
            variant="secondary"
            label={t('safetyForms.previousStep')}
            onPress={() => openNeighbor(-1)}
          />
        )}
        {!isLast && (
          <Button
            isCompact
            variant="secondary"
            label={t('safetyForms.nextStep')}
            onPress={() => openNeighbor(1)}
          />
        )}
      </Columns>
      <Columns gap="sm">
        {!isFirst && (
          <Button
            variant="text"
            icon="arrow-up"
            label={t('safetyForms.moveUp')}
            onPress={moveStepUp}
          />
        )}
        <Button
          variant="dangerText"
          icon="trash-can-outline"
          label={t('safetyForms.removeStep')}
          onPress={removeStep}
        />
      </Columns>
    </>
  );
}
