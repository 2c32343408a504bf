import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Banner} from '@components/feedback/Banner';
import {SAFETY_FORM_ROUTES} from '../routes';

/**
 * Shows why a form cannot be finalized, and opens the step at fault if there is one.
 *
 * @param {{formId: string, error: import('@domain/safetyForms/finalization').FinalizationError}} props
 */
export function FinalizationErrorBanner({formId, error: {code, stepIndex}}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const message = t(`errors.${code}`);
  return stepIndex === undefined ? (
    <Banner tone="danger" message={message} />
  ) : (
    <Banner
      tone="danger"
      message={message}
      actionLabel={t('safetyForms.openStep', {number: stepIndex + 1})}
      onPress={() =>
        navigation.navigate(SAFETY_FORM_ROUTES.editor, {formId, stepIndex})
      }
    />
  );
}
