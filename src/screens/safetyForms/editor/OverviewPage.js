import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {DateField} from '@components/forms/DateField';
import {ProjectField} from '@components/forms/ProjectField';
import {TextField} from '@components/forms/TextField';
import {hasList} from '@domain/safetyForms/form';
import {AgendaField} from './AgendaField';
import {FindingsField} from './FindingsField';
import {ParticipantsField} from './ParticipantsField';
import {ScrollAnchor} from './ScrollAnchor';
import {SignedWarning} from './SignedWarning';
import {StepsField} from './StepsField';

export function OverviewPage({anchor, onOpenPage}) {
  const {t} = useTranslation();
  const {values} = useFormikContext();
  return (
    <ScrollAnchor isActive={anchor === 'top'}>
      <SignedWarning />
      <TextField
        name="title"
        label={t(
          values.kind === 'sja' ? 'safetyForms.job' : 'safetyForms.formTitle',
        )}
        placeholder={t(`safetyForms.titleExamples.${values.kind}`)}
      />
      <ProjectField />
      <DateField name="date" label={t('common.date')} />
      <TextField name="locationText" label={t('safetyForms.location')} />
      <ParticipantsField />
      {hasList(values, 'steps') && (
        <ScrollAnchor isActive={anchor === 'steps'}>
          <StepsField onOpenStep={stepIndex => onOpenPage({stepIndex})} />
        </ScrollAnchor>
      )}
      {hasList(values, 'findings') && <FindingsField />}
      {hasList(values, 'agenda') && <AgendaField />}
      <TextField multiline name="notes" label={t('safetyForms.notes')} />
    </ScrollAnchor>
  );
}
