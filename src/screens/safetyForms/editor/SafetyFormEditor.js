import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {FormikContext} from 'formik';
import {useContext, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {FormScreen} from '@components/forms/FormScreen';
import {safetyFormSchema} from '@domain/safetyForms/formValues';
import {useToast} from '@providers/ToastProvider';
import {deleteDraft} from '@redux/drafts';
import {saveForm} from '@redux/safetyForms/formWrites';
import {SAFETY_FORM_ROUTES} from '../routes';
import {EditorFooter} from './EditorFooter';
import {OverviewPage} from './OverviewPage';
import {StepPage} from './StepPage';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * What the editor shows: the step at `stepIndex`, or else the overview, scrolled to `anchor`.
 *
 * @typedef {{stepIndex?: number, anchor?: 'top' | 'steps'}} EditorPage
 */

/** There is no form context while `FormScreen` loads the draft. */
function PageTitle({title, stepIndex}) {
  const {t} = useTranslation();
  const steps = useContext(FormikContext)?.values.steps ?? [];
  return steps[stepIndex]
    ? t('safetyForms.stepTitle', {number: stepIndex + 1, total: steps.length})
    : title;
}

/** The form that all four kinds share. Each step of an SJA has a page of its own within it. */
export function SafetyFormEditor({
  title,
  draftKey,
  initialValues,
  initialStepIndex,
}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const [{stepIndex, anchor}, setPage] = useState({
    stepIndex: initialStepIndex,
  });

  usePreventRemove(stepIndex !== undefined, ({data: {action}}) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      setPage({anchor: 'steps'});
    } else {
      navigation.dispatch(action);
    }
  });
  const saveValues = async values => {
    await dispatch(saveForm(values));
    // The next screen lists unsaved drafts, and would open before FormScreen deletes this one.
    await dispatch(deleteDraft(draftKey));
    showToast(t('common.saved'));
    navigation.popTo(SAFETY_FORM_ROUTES.detail, {
      formId: values.id,
      // The findings of a round become deviations before it is signed.
      section: values.kind === 'safetyRound' ? 'content' : 'signatures',
    });
  };
  return (
    <FormScreen
      title={<PageTitle title={title} stepIndex={stepIndex} />}
      draftKey={draftKey}
      initialValues={initialValues}
      schema={safetyFormSchema}
      onSubmit={saveValues}
      footer={<EditorFooter stepIndex={stepIndex} onOpenPage={setPage} />}>
      {({values}) =>
        values.steps[stepIndex] ? (
          <StepPage
            key={stepIndex}
            stepIndex={stepIndex}
            onOpenPage={setPage}
          />
        ) : (
          <OverviewPage anchor={anchor} onOpenPage={setPage} />
        )
      }
    </FormScreen>
  );
}
