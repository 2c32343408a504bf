import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {AccentIcon} from '@components/cards/AccentIcon';
import {ListRow} from '@components/cards/ListRow';
import {StatusBadge} from '@components/feedback/StatusBadge';
import {SyncStateBadge} from '@components/feedback/SyncStateBadge';
import {getFormTitle} from '@domain/safetyForms/form';
import {joinTexts} from '@domain/text';
import {useFormat} from '@hooks/useFormat';
import {useRecord} from '@redux/records';
import {FormStatusBadge} from './badges';
import {KIND_ICONS} from './kinds';
import {SAFETY_FORM_ROUTES} from './routes';

/** Returns the kind, unless that is the title, with the project number and date. */
export function useFormSubtitle(form) {
  const {t} = useTranslation();
  const {formatRelativeDate} = useFormat();
  const project = useRecord('project', form.projectId);
  const kindName = t(`safetyForms.kinds.${form.kind}`);
  return joinTexts([
    kindName !== getFormTitle(form, t) && kindName,
    project?.number,
    formatRelativeDate(form.date),
  ]);
}

/** Names a form. Other props go to `ListRow`. */
export function FormTitleRow({form, ...rowProps}) {
  const {t} = useTranslation();
  return (
    <ListRow
      leading={<AccentIcon icon={KIND_ICONS[form.kind]} accent="safetyForms" />}
      title={getFormTitle(form, t)}
      subtitle={useFormSubtitle(form)}
      {...rowProps}
    />
  );
}

/** Opens the form. `badges` defaults to its status. */
export function SafetyFormRow({form, badges}) {
  const navigation = useNavigation();
  return (
    <FormTitleRow
      form={form}
      badges={
        badges ?? (
          <SyncStateBadge
            record={form}
            fallback={<FormStatusBadge form={form} />}
          />
        )
      }
      onPress={() =>
        navigation.navigate(SAFETY_FORM_ROUTES.detail, {formId: form.id})
      }
    />
  );
}

export function AwaitingSignatureRow({item}) {
  const {t} = useTranslation();
  return (
    <SafetyFormRow
      form={item}
      badges={
        <StatusBadge tone="info" icon="draw" label={t('safetyForms.sign')} />
      }
    />
  );
}
