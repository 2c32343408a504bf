import {useTranslation} from 'react-i18next';
import {getFormTitle} from '@domain/safetyForms/form';
import {joinTexts} from '@domain/text';
import {useRecord, useRecordsById} from '@redux/records';
import {KIND_ICONS} from './kinds';
import {SAFETY_FORM_ROUTES} from './routes';
import {useFormSubtitle} from './SafetyFormRow';

function useFormDescription(form) {
  const {t} = useTranslation();
  const users = Object.values(useRecordsById('user', form.participantIds));
  const names = [...users, ...form.externalParticipants].map(({id, name}) =>
    form.absentIds.includes(id)
      ? `${name} (${t('safetyForms.states.absent')})`
      : name,
  );
  return {
    title: getFormTitle(form, t),
    subtitle: useFormSubtitle(form),
    details: [
      form.locationText,
      names.join(', '),
      ...form.steps.map(({task, hazard, probability, consequence, measures}) =>
        joinTexts([
          task,
          hazard,
          probability && `${probability} × ${consequence}`,
          measures,
        ]),
      ),
      ...form.findings.map(finding =>
        joinTexts([finding.description, finding.measures]),
      ),
      ...form.agenda.map(item => joinTexts([item.topic, item.minutes])),
      form.notes,
    ],
  };
}

function useSignatureDescription(signature) {
  const {t} = useTranslation();
  const form = useRecord('safetyForm', signature.safetyFormId);
  return {
    title: t('safetyForms.signatureOf', {name: signature.signerName}),
    subtitle: form ? getFormTitle(form, t) : undefined,
  };
}

/** @type {import('@navigation/features').RecordPresenter} */
export const formPresenter = {
  icon: KIND_ICONS.sja,
  accent: 'safetyForms',
  useDescription: useFormDescription,
  getEditDestination: form => [SAFETY_FORM_ROUTES.editor, {formId: form.id}],
};

/** @type {import('@navigation/features').RecordPresenter} */
export const signaturePresenter = {
  icon: 'draw',
  accent: 'safetyForms',
  useDescription: useSignatureDescription,
};
