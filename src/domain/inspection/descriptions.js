// The texts that the screens and the PDF share.
import {isIncident} from '../deviations/deviation';
import {translatePresetTitle} from '../presets';
import {getFormTitle} from '../safetyForms/form';
import {DEFICIENCY_STATUSES} from './deficiencies';

/** The title of an incident is confidential, so its type is shown instead. */
export function getPublicTitle(t, deviation) {
  const title = isIncident(deviation)
    ? t('deviations.types.incident')
    : translatePresetTitle(t, deviation.title);
  return deviation.number ? `#${deviation.number} ${title}` : title;
}

function describeFields({t}, {fields}) {
  return {fields: fields.map(field => t(`sites.fields.${field}`)).join(', ')};
}

/** The values that each kind's text interpolates, and `title` unless that is the subject's name. */
const DESCRIBERS = {
  operatorTraining: (_context, {machine}) => ({
    operatorClass: machine.operatorClass,
    machine: machine.name,
  }),
  expiredCertificate: ({t, format}, {subject, holder}) => ({
    title: holder.name,
    name: translatePresetTitle(t, subject.name),
    date: format.formatDate(subject.expiresOn),
  }),
  overdueDeviation: ({t, format}, {subject}) => ({
    title: getPublicTitle(t, subject),
    date: format.formatDate(subject.dueOn),
  }),
  overdueCheck: ({t}, {checks}) => ({
    kinds: checks
      .map(({kind}) => t(`machines.checks.${kind}.title`).toLowerCase())
      .join(', '),
  }),
  missingSite: ({t}) => ({title: t('sites.crew.title')}),
  missingForm: ({t}, {formKind}) => ({
    title: t(`safetyForms.kinds.${formKind}`),
    context: formKind,
  }),
  dataSheet: (_context, {subject}) => ({title: subject.product}),
  draftForm: ({t, format}, {subject}) => ({
    title: getFormTitle(subject, t),
    formKind: t(`safetyForms.kinds.${subject.kind}`),
    date: format.formatDate(subject.date),
  }),
  unassignedDeviation: ({t}, {subject}) => ({
    title: getPublicTitle(t, subject),
  }),
  siteFields: describeFields,
  personFields: describeFields,
  missingCheckIns: ({t}, {users}) => ({
    title: t('sites.crew.title'),
    names: users.map(user => user.name).join(', '),
  }),
};

/**
 * @param {Pick<import('@reports/blocks').ReportContext, 't' | 'format'>} context
 * @param {import('./deficiencies').Deficiency} deficiency
 */
export function describeDeficiency(context, deficiency) {
  const {kind, subject} = deficiency;
  const {title = subject.name, ...values} =
    DESCRIBERS[kind]?.(context, deficiency) ?? {};
  return {
    title,
    problem: context.t(`inspection.problems.${kind}`, values),
    status: context.t(`inspection.statuses.${DEFICIENCY_STATUSES[kind]}`),
  };
}
