import {useNavigation} from '@react-navigation/native';
import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {Banner} from '@components/feedback/Banner';
import {CheckboxField} from '@components/forms/CheckboxField';
import {EmployeeField} from '@components/forms/EmployeeField';
import {PhotoField} from '@components/forms/PhotoField';
import {SelectField} from '@components/forms/SelectField';
import {NumberField, TextField} from '@components/forms/TextField';
import {SuggestionChips} from '@components/inputs/SuggestionChips';
import {translateStarterText} from '@domain/checklists/starterTexts';
import {MACHINE_CHECK_KINDS, TEMPLATE_FIELDS} from '@domain/machines/checks';
import {
  MACHINE_TYPES,
  translateMachineType,
} from '@domain/machines/machineTypes';
import {useCheckTemplatesQuery} from '@redux/machines/queries';
import {useRecord} from '@redux/records';
import {useOperatorClassOptions} from '@screens/certificates/useOperatorClassOptions';
import {CHECKLIST_ROUTES} from '@screens/checklists/routes';
import {useSuggestedRequirements} from './useSuggestedRequirements';

function TemplateField({kind, templates = []}) {
  const {t, i18n} = useTranslation();
  const name = TEMPLATE_FIELDS[kind];
  const selected = useRecord(
    'checklistTemplate',
    useFormikContext().values[name],
  );
  const getLabel = template =>
    translateStarterText(template.name, i18n.language);
  return (
    <SelectField
      name={name}
      label={t(`machines.checks.${kind}.template`)}
      noneLabel={t('machines.checks.none')}
      valueLabel={selected ? getLabel(selected) : undefined}
      options={templates
        .filter(template => template.kind === kind)
        .map(template => ({value: template.id, label: getLabel(template)}))}
    />
  );
}

export function MachineFields() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {values, setFieldValue} = useFormikContext();
  const {data: templates} = useCheckTemplatesQuery();
  const classOptions = useOperatorClassOptions();
  useSuggestedRequirements(values.type);
  return (
    <>
      <TextField
        name="name"
        label={t('common.name')}
        placeholder={t('machines.namePlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField name="type" label={t('machines.type')} />
      <SuggestionChips
        suggestions={MACHINE_TYPES.map(type => translateMachineType(t, type))}
        onSelect={type => setFieldValue('type', type)}
      />
      <TextField
        name="serial"
        label={t('machines.serial')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <NumberField
        name="hoursMeter"
        label={t('machines.hoursMeter')}
        unit={t('machines.hoursUnit')}
      />
      <EmployeeField
        name="responsibleUserId"
        label={t('machines.responsible')}
        noneLabel={t('machines.nobody')}
        hint={t('machines.responsibleHint')}
      />
      <PhotoField name="photoKey" label={t('machines.photo')} />
      <SelectField
        name="operatorClass"
        label={t('machines.operatorClass')}
        noneLabel={t('certificates.noClass')}
        options={classOptions}
      />
      <CheckboxField
        name="requiresInspection"
        label={t('machines.requiresInspection')}
        hint={t('machines.requiresInspectionHint')}
      />
      {templates?.length === 0 && (
        <Banner
          tone="info"
          message={t('machines.checks.noTemplates')}
          actionLabel={t('machines.checks.openLibrary')}
          onPress={() => navigation.navigate(CHECKLIST_ROUTES.library)}
        />
      )}
      {MACHINE_CHECK_KINDS.map(kind => (
        <TemplateField key={kind} kind={kind} templates={templates} />
      ))}
    </>
  );
}
