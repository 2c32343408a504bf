import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {RecordBoundary} from '@components/feedback/QueryBoundary';
import {ChoiceField} from '@components/forms/ChoiceField';
import {SubmitButton} from '@components/forms/Form';
import {FormScreen} from '@components/forms/FormScreen';
import {TextField} from '@components/forms/TextField';
import {PROJECT_STATUSES, projectFormSchema} from '@domain/projects';
import {useToast} from '@providers/ToastProvider';
import {saveProject, useNextProjectNumberQuery} from '@redux/projects/projects';
import {createId} from '@utils/ids';
import {PROJECT_STATUS_APPEARANCES} from './appearances';
import {PROJECT_ROUTES} from './routes';

function ProjectForm({project, isNew}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();

  const saveValues = async values => {
    await dispatch(saveProject(values));
    showToast(t('common.saved'));
    if (isNew) {
      navigation.replace(PROJECT_ROUTES.detail, {projectId: values.id});
    } else {
      navigation.goBack();
    }
  };
  return (
    <FormScreen
      title={t(isNew ? 'projects.new' : 'projects.edit')}
      draftKey={`project/${isNew ? 'new' : project.id}`}
      initialValues={project}
      schema={projectFormSchema}
      onSubmit={saveValues}
      footer={<SubmitButton icon="check" label={t('common.save')} />}>
      <TextField name="name" label={t('projects.fields.name')} />
      <TextField
        name="number"
        label={t('projects.fields.number')}
        hint={t('projects.numberHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        name="address"
        label={t('projects.fields.address')}
        autoCapitalize="words"
      />
      {!isNew && (
        <ChoiceField
          hasIconsOnTop
          name="status"
          label={t('projects.fields.status')}
          hint={t('projects.statusHint')}
          options={PROJECT_STATUSES.map(value => ({
            value,
            label: t(`projects.statuses.${value}`),
            ...PROJECT_STATUS_APPEARANCES[value],
          }))}
        />
      )}
    </FormScreen>
  );
}

function NewProject() {
  const [id] = useState(createId);
  const {data: number = '', isLoading} = useNextProjectNumberQuery();
  return isLoading ? null : (
    <ProjectForm
      isNew
      project={{id, number, name: '', address: '', status: 'active'}}
    />
  );
}

export function ProjectFormScreen({route}) {
  const {t} = useTranslation();
  const projectId = route.params?.projectId;
  if (!projectId) {
    return <NewProject />;
  }
  return (
    <RecordBoundary entity="project" id={projectId} title={t('projects.edit')}>
      {project => <ProjectForm project={project} />}
    </RecordBoundary>
  );
}
