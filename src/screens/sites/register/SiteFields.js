import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {ProjectField} from '@components/forms/ProjectField';
import {NumberField, TextField} from '@components/forms/TextField';
import {useRecordsQuery} from '@redux/records';
import {CoordinatesField} from './CoordinatesField';

/** Returns a function that sets the project, and copies its name and address unless others were typed. */
function useProjectPrefill() {
  const {values, setValues} = useFormikContext();
  const {data: projects = []} = useRecordsQuery({
    entity: 'project',
    status: 'active',
  });
  const findProject = id => projects.find(project => project.id === id);
  return projectId => {
    const selectValue = field =>
      ['', findProject(values.projectId)?.[field]].includes(values[field])
        ? findProject(projectId)[field]
        : values[field];
    setValues({
      ...values,
      projectId,
      name: selectValue('name'),
      address: selectValue('address'),
    });
  };
}

export function SiteFields() {
  const {t} = useTranslation();
  return (
    <>
      <ProjectField onChange={useProjectPrefill()} />
      <TextField name="name" label={t('common.name')} />
      <TextField
        name="address"
        label={t('sites.fields.address')}
        autoCapitalize="words"
      />
      <TextField
        name="clientName"
        label={t('sites.fields.clientName')}
        hint={t('sites.form.clientHint')}
        autoCapitalize="words"
      />
      <CoordinatesField />
      <NumberField
        isInteger
        name="radiusM"
        label={t('sites.fields.radius')}
        hint={t('sites.form.radiusHint')}
        unit="m"
      />
    </>
  );
}
