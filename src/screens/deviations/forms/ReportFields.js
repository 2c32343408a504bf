import {useTranslation} from 'react-i18next';
import {DateField} from '@components/forms/DateField';
import {useFormField} from '@components/forms/FieldFrame';
import {PhotoListField} from '@components/forms/PhotoField';
import {ProjectField} from '@components/forms/ProjectField';
import {SelectField} from '@components/forms/SelectField';
import {TextField} from '@components/forms/TextField';
import {TimeField} from '@components/forms/TimeField';
import {Columns} from '@components/layout/Stack';
import {useRecord, useRecordsQuery} from '@redux/records';
import {PositionField} from './PositionField';
import {ImmediateActionField, TitleField} from './PresetFields';
import {AssigneeField, TypeFields} from './SharedFields';

function MachineField() {
  const {t} = useTranslation();
  const {data: machines = []} = useRecordsQuery({
    entity: 'machine',
    status: 'active',
  });
  const selected = useRecord('machine', useFormField('machineId').value);
  return machines.length > 0 || selected ? (
    <SelectField
      name="machineId"
      label={t('deviations.machine')}
      options={machines.map(({id, name, serial}) => ({
        value: id,
        label: name,
        description: serial,
      }))}
      valueLabel={selected?.name}
      noneLabel={t('deviations.noMachine')}
      searchPlaceholder={t('common.search')}
    />
  ) : null;
}

/** What is needed at the scene comes first, and can be filled in without typing. */
export function ReportFields({hasAssigneeField}) {
  const {t} = useTranslation();
  return (
    <>
      <TypeFields />
      <PhotoListField name="photoKeys" />
      <TitleField />
      <ImmediateActionField />
      <ProjectField isOptional />
      <TextField
        name="locationText"
        label={t('deviations.locationQuestion')}
        placeholder={t('deviations.locationExample')}
      />
      <PositionField />
      <TextField
        multiline
        name="description"
        label={t('deviations.description')}
      />
      <Columns>
        <DateField name="date" label={t('common.date')} />
        <TimeField name="time" label={t('deviations.time')} />
      </Columns>
      <MachineField />
      {hasAssigneeField && <AssigneeField />}
    </>
  );
}
