import {useTranslation} from 'react-i18next';
import {RecordBoundary} from '@components/feedback/QueryBoundary';
import {
  copyAnalysis,
  createFormValues,
  toFormValues,
} from '@domain/safetyForms/formValues';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useDefaultProjectId} from '@hooks/useDefaultProjectId';
import {useToday} from '@hooks/useNow';
import {useRecord} from '@redux/records';
import {getDraftKey} from '@redux/safetyForms/editorDrafts';
import {SafetyFormEditor} from './SafetyFormEditor';

function NewFormEditor({kind, sourceFormId, initialProjectId}) {
  const {t, i18n} = useTranslation();
  const user = useCurrentUser();
  const date = useToday();
  const defaultProjectId = useDefaultProjectId();
  const projectId = initialProjectId ?? defaultProjectId;
  const sourceForm = useRecord('safetyForm', sourceFormId);
  if (projectId === undefined || sourceForm === undefined) {
    return null;
  }
  const values = createFormValues({
    kind,
    user,
    date,
    projectId,
    language: i18n.language,
  });
  return (
    <SafetyFormEditor
      title={t(`safetyForms.newTitles.${kind}`)}
      draftKey={getDraftKey({kind, sourceFormId})}
      initialValues={sourceForm ? copyAnalysis(values, sourceForm) : values}
    />
  );
}

export function SafetyFormEditorScreen({route}) {
  const {t} = useTranslation();
  const {formId, stepIndex, kind, sourceFormId, projectId} = route.params;
  if (!formId) {
    return (
      <NewFormEditor
        kind={kind}
        sourceFormId={sourceFormId}
        initialProjectId={projectId}
      />
    );
  }
  return (
    <RecordBoundary entity="safetyForm" id={formId} title={t('common.edit')}>
      {form => (
        <SafetyFormEditor
          title={t(`safetyForms.kinds.${form.kind}`)}
          draftKey={getDraftKey({formId})}
          initialValues={toFormValues(form)}
          initialStepIndex={stepIndex}
        />
      )}
    </RecordBoundary>
  );
}
