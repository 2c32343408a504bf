import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {Banner} from '@components/feedback/Banner';
import {hasSigned} from '@domain/safetyForms/attendance';
import {useParticipantsQuery} from '@redux/safetyForms/queries';

/** Warns that an edit of the content outdates the signatures, if there are any. */
export function SignedWarning() {
  const {t} = useTranslation();
  const {values} = useFormikContext();
  const {data: participants = []} = useParticipantsQuery(values.id);
  const count = participants.filter(hasSigned).length;
  return count > 0 ? (
    <Banner
      tone="warning"
      icon="draw"
      message={t('safetyForms.signedWarning', {count})}
    />
  ) : null;
}
