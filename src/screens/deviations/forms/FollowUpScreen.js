import {useTranslation} from 'react-i18next';
import {DateField} from '@components/forms/DateField';
import {useFormField} from '@components/forms/FieldFrame';
import {SubmitButton} from '@components/forms/Form';
import {FormScreen} from '@components/forms/FormScreen';
import {ProjectField} from '@components/forms/ProjectField';
import {SuggestionChips} from '@components/inputs/SuggestionChips';
import {SectionHeader} from '@components/layout/SectionHeader';
import {Stack} from '@components/layout/Stack';
import {addDays} from '@domain/calendar';
import {
  applyFollowUpValues,
  createFollowUpSchema,
  toFollowUpValues,
} from '@domain/deviations/forms';
import {useToday} from '@hooks/useNow';
import {useSaveAndGoBack} from '@hooks/useSaveAndGoBack';
import {saveDeviationStatus} from '@redux/deviations/deviationWrites';
import {DeviationBoundary} from '../DeviationBoundary';
import {DeviationHeading} from './DeviationHeading';
import {CorrectiveActionField} from './PresetFields';
import {AssigneeField, TypeFields} from './SharedFields';
import {useDisclosureConfirmation} from './useDisclosureConfirmation';

const DUE_DAY_COUNTS = {today: 0, tomorrow: 1, week: 7, twoWeeks: 14};

function DueDateField() {
  const {t} = useTranslation();
  const today = useToday();
  const {setValue} = useFormField('dueOn');
  const datesByLabel = new Map(
    Object.entries(DUE_DAY_COUNTS).map(([name, dayCount]) => [
      t(`deviations.duePresets.${name}`),
      addDays(today, dayCount),
    ]),
  );
  return (
    <Stack gap="sm">
      <DateField
        isClearable
        name="dueOn"
        label={t('deviations.dueOn')}
        placeholder={t('deviations.noDueDate')}
      />
      <SuggestionChips
        suggestions={[...datesByLabel.keys()]}
        onSelect={label => setValue(datesByLabel.get(label))}
      />
    </Stack>
  );
}

function FollowUpForm({deviation}) {
  const {t} = useTranslation();
  const saveAndGoBack = useSaveAndGoBack();
  const confirmDisclosure = useDisclosureConfirmation();
  const {id, status} = deviation;

  const saveValues = async values =>
    (await confirmDisclosure(deviation, values)) &&
    saveAndGoBack(
      saveDeviationStatus(applyFollowUpValues(deviation, values), status),
      t('common.saved'),
    );
  return (
    <FormScreen
      title={t('deviations.followUp')}
      draftKey={`deviation/${id}/followUp`}
      initialValues={toFollowUpValues(deviation)}
      schema={createFollowUpSchema({isClosed: status === 'closed'})}
      onSubmit={saveValues}
      footer={<SubmitButton icon="check" label={t('common.save')} />}>
      <DeviationHeading deviation={deviation} />
      <AssigneeField />
      <DueDateField />
      <CorrectiveActionField />
      <SectionHeader title={t('deviations.classification')} />
      <TypeFields />
      <ProjectField isOptional />
    </FormScreen>
  );
}

export function FollowUpScreen({route}) {
  return (
    <DeviationBoundary route={route}>
      {deviation => <FollowUpForm deviation={deviation} />}
    </DeviationBoundary>
  );
}
