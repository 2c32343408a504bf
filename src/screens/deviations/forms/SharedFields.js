import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {ChoiceField} from '@components/forms/ChoiceField';
import {EmployeeField} from '@components/forms/EmployeeField';
import {TextField} from '@components/forms/TextField';
import {
  DEVIATION_TYPES,
  hasInjury,
  INJURY_LEVELS,
  isIncident,
} from '@domain/deviations/deviation';
import {TYPE_APPEARANCES} from '../appearances';
import {EmergencyCalls} from '../EmergencyCalls';

const INJURY_TONES = {none: 'success', minor: 'warning', serious: 'danger'};

/** The type, and for an incident whether anyone was hurt. */
export function TypeFields() {
  const {t} = useTranslation();
  const {values} = useFormikContext();
  return (
    <>
      <ChoiceField
        isLabelHidden
        hasIconsOnTop
        name="type"
        label={t('deviations.type')}
        hint={t(`deviations.typeHints.${values.type}`)}
        options={DEVIATION_TYPES.map(value => ({
          value,
          icon: TYPE_APPEARANCES[value].icon,
          label: t(`deviations.typeOptions.${value}`),
        }))}
      />
      {isIncident(values) && (
        <>
          <ChoiceField
            name="injury"
            label={t('deviations.injuryQuestion')}
            hint={values.injury === 'none' ? '' : t('deviations.injuryHint')}
            options={INJURY_LEVELS.map(value => ({
              value,
              tone: INJURY_TONES[value],
              label: t(`deviations.injuryOptions.${value}`),
            }))}
          />
          {values.injury === 'serious' && <EmergencyCalls />}
        </>
      )}
      {hasInjury(values) && (
        <TextField
          multiline
          name="injuryDetails"
          label={t('deviations.injuryDetailsQuestion')}
          hint={t('deviations.injuryDetailsHint')}
        />
      )}
    </>
  );
}

export function AssigneeField() {
  const {t} = useTranslation();
  const {values} = useFormikContext();
  return (
    <EmployeeField
      name="assigneeId"
      label={t('deviations.assignee')}
      noneLabel={t('deviations.unassigned')}
      hint={isIncident(values) ? t('deviations.assigneeReadsIncident') : ''}
    />
  );
}
