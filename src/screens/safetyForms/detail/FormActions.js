import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {ShareReportButton} from '@components/buttons/ShareReportButton';
import {canEditForm} from '@domain/safetyForms/form';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useDeleteRecord} from '@hooks/useDeleteRecord';
import {buildSafetyFormReport} from '@reports/safetyForms/safetyFormReport';
import {SAFETY_FORM_ROUTES} from '../routes';

/** The actions that do not fit in the footer. */
export function FormActions({form}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const confirmDelete = useDeleteRecord(
    'safetyForm',
    t('safetyForms.deleteTitle'),
  );
  return (
    <>
      {form.kind === 'sja' && form.steps.length > 0 && (
        <Button
          isCompact
          variant="secondary"
          icon="content-copy"
          label={t('safetyForms.copyToNew')}
          onPress={() =>
            navigation.navigate(SAFETY_FORM_ROUTES.editor, {
              kind: 'sja',
              sourceFormId: form.id,
            })
          }
        />
      )}
      {canEditForm(form, user) && (
        <>
          <ShareReportButton
            isCompact
            buildReport={context => buildSafetyFormReport(context, form)}
          />
          <Button
            variant="dangerText"
            icon="trash-can-outline"
            label={t('safetyForms.deleteDraft')}
            onPress={() => confirmDelete(form)}
          />
        </>
      )}
    </>
  );
}
