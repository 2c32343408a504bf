import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {RecordBoundary} from '@components/feedback/QueryBoundary';
import {SubmitButton} from '@components/forms/Form';
import {FormScreen} from '@components/forms/FormScreen';
import {SelectField} from '@components/forms/SelectField';
import {TextField} from '@components/forms/TextField';
import {
  createTemplate,
  duplicateTemplate,
  TEMPLATE_KINDS,
  templateSchema,
  translateTemplate,
} from '@domain/checklists/template';
import {useToast} from '@providers/ToastProvider';
import {saveRecord} from '@redux/records';
import {CHECKLIST_ROUTES} from '../routes';
import {ItemListField} from './ItemListField';

function getEditorState({t, language}, source, isDuplicate) {
  if (!source) {
    return {draftId: 'new', initialValues: createTemplate()};
  }
  const template = translateTemplate(source, language);
  if (!isDuplicate) {
    return {draftId: source.id, initialValues: template};
  }
  const name = t('checklists.templates.copyName', {name: template.name});
  return {
    draftId: `copy-${source.id}`,
    initialValues: duplicateTemplate(template, name),
  };
}

/** Edits `source`, a copy of it, or without `source` a new template. */
function TemplateForm({source, isDuplicate}) {
  const {t, i18n} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const [{draftId, initialValues}] = useState(() =>
    getEditorState(i18n, source, isDuplicate),
  );
  const isNew = !source || isDuplicate;

  const saveValues = async values => {
    // A restored draft can be older than the archiving or restoring of its template.
    const isArchived = !isNew && source.isArchived;
    await dispatch(saveRecord('checklistTemplate', {...values, isArchived}));
    showToast(t('checklists.templates.saved'));
    if (isDuplicate) {
      navigation.popTo(CHECKLIST_ROUTES.template, {templateId: values.id});
    } else {
      navigation.goBack();
    }
  };
  return (
    <FormScreen
      isSurface={false}
      title={t(`checklists.templates.${isNew ? 'newTitle' : 'editTitle'}`)}
      draftKey={`checklistTemplate/${draftId}`}
      initialValues={initialValues}
      schema={templateSchema}
      onSubmit={saveValues}
      footer={<SubmitButton icon="check" label={t('common.save')} />}>
      <TextField
        name="name"
        label={t('common.name')}
        placeholder={t('checklists.templates.namePlaceholder')}
        hint={isNew ? undefined : t('checklists.templates.editHint')}
      />
      {isNew && (
        <SelectField
          name="kind"
          label={t('checklists.templates.kind')}
          options={TEMPLATE_KINDS.map(value => ({
            value,
            label: t(`checklists.kinds.${value}`),
          }))}
        />
      )}
      <ItemListField />
    </FormScreen>
  );
}

export function TemplateEditorScreen({route}) {
  const {t} = useTranslation();
  const {templateId, isDuplicate} = route.params ?? {};
  if (!templateId) {
    return <TemplateForm />;
  }
  return (
    <RecordBoundary
      entity="checklistTemplate"
      id={templateId}
      title={t('checklists.templates.template')}>
      {source => <TemplateForm source={source} isDuplicate={isDuplicate} />}
    </RecordBoundary>
  );
}
