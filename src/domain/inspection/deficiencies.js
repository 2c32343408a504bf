import {
  getHolderId,
  getValidity,
  omitRenewedCertificates,
} from '../certificates/validity';
import {isOverdue} from '../deviations/deviation';
import {assessInspection, assessTraining} from '../machines/requirements';
import {isFinal} from '../safetyForms/form';
import {listMissingSiteFields} from '../sites/crew';

/**
 * Something that is missing or overdue today.
 *
 * @typedef {object} Deficiency
 * @property {string} id
 * @property {keyof typeof DEFICIENCY_STATUSES} kind
 * @property {object} subject The record to correct. Other members depend on `kind`.
 */

/** The status of each kind of deficiency, the most serious kind first. */
export const DEFICIENCY_STATUSES = {
  outOfService: 'stopped',
  expertInspection: 'missing',
  operatorTraining: 'missing',
  expiredCertificate: 'expired',
  overdueDeviation: 'overdue',
  overdueCheck: 'overdue',
  overdueService: 'overdue',
  missingSite: 'missing',
  missingForm: 'missing',
  dataSheet: 'missing',
  draftForm: 'incomplete',
  unassignedDeviation: 'incomplete',
  siteFields: 'incomplete',
  personFields: 'incomplete',
  missingCheckIns: 'incomplete',
};

/** @returns {import('@constants/theme').Tone} */
export function getDeficiencyTone({kind}) {
  return DEFICIENCY_STATUSES[kind] === 'incomplete' ? 'warning' : 'danger';
}

function createDeficiency(kind, subject, details) {
  return {kind, subject, ...details};
}

function isUnmet(requirement) {
  return ['missing', 'expired'].includes(requirement?.status);
}

function listMachineDeficiencies(state, {certificates, employees}, today) {
  const {machine, checks, nextService, operatorIds} = state;
  const listHeldCertificates = holder =>
    certificates.filter(certificate => getHolderId(certificate) === holder.id);
  const overdueChecks = checks.filter(check => check.status === 'overdue');
  return [
    state.status === 'outOfService' &&
      createDeficiency('outOfService', machine),
    state.status === 'overdue' &&
      createDeficiency('overdueCheck', machine, {checks: overdueChecks}),
    nextService?.status === 'overdue' &&
      createDeficiency('overdueService', machine),
    isUnmet(assessInspection(machine, listHeldCertificates(machine), today)) &&
      createDeficiency('expertInspection', machine),
    ...employees
      .filter(user => user.active && operatorIds.includes(user.id))
      .filter(user =>
        isUnmet(assessTraining(machine, listHeldCertificates(user), today)),
      )
      .map(user => createDeficiency('operatorTraining', user, {machine})),
  ];
}

/** An expired expert inspection is reported with its machine. */
function listCertificateDeficiencies({certificates}, holders, today) {
  return omitRenewedCertificates(certificates)
    .filter(({isInspection, machineId}) => !(isInspection && machineId))
    .filter(certificate => getValidity(certificate, today) === 'expired')
    .map(certificate => {
      const holder = holders.find(({id}) => id === getHolderId(certificate));
      return (
        holder && createDeficiency('expiredCertificate', certificate, {holder})
      );
    });
}

function findDeviationDeficiency(deviation, today) {
  if (isOverdue(deviation, today)) {
    return createDeficiency('overdueDeviation', deviation);
  }
  const isUnassigned = deviation.status !== 'closed' && !deviation.assigneeId;
  return isUnassigned && createDeficiency('unassignedDeviation', deviation);
}

function listCrewListDeficiencies({sites, crew, employeesWithoutCheckIn}) {
  const findFieldDeficiency = (kind, subject, fields) =>
    fields.length > 0 && createDeficiency(kind, subject, {fields});
  return [
    ...sites.map(site =>
      findFieldDeficiency('siteFields', site, listMissingSiteFields(site)),
    ),
    ...crew.map(person =>
      findFieldDeficiency('personFields', person, person.missingFields),
    ),
    sites.length > 0 &&
      employeesWithoutCheckIn.length > 0 &&
      createDeficiency('missingCheckIns', sites[0], {
        users: employeesWithoutCheckIn,
      }),
  ];
}

/** A site and forms are expected only of a period in which someone worked on the project. */
function listProjectDeficiencies({project, sites, forms, crew, employees}) {
  if (crew.length + employees.length === 0) {
    return [];
  }
  return [
    sites.length === 0 && createDeficiency('missingSite', project),
    ...['startupMeeting', 'sja', 'safetyRound']
      .filter(formKind => !forms.some(form => form.kind === formKind))
      .map(formKind => createDeficiency('missingForm', project, {formKind})),
  ];
}

/**
 * @param {import('@redux/inspection/inspectionReads').ProjectRecords} records
 * @returns {Deficiency[]} The most serious first.
 */
export function listDeficiencies(records, today) {
  const machineStates = records.machineStates.filter(
    ({status}) => status !== 'archived',
  );
  const holders = [
    ...records.employees.filter(user => user.active),
    ...machineStates.map(state => state.machine),
  ];
  const deficiencies = [
    ...machineStates.flatMap(state =>
      listMachineDeficiencies(state, records, today),
    ),
    ...listCertificateDeficiencies(records, holders, today),
    ...records.deviations.map(deviation =>
      findDeviationDeficiency(deviation, today),
    ),
    ...records.forms.map(
      form => !isFinal(form) && createDeficiency('draftForm', form),
    ),
    ...records.chemicals.map(
      chemical => !chemical.sdsKey && createDeficiency('dataSheet', chemical),
    ),
    ...listCrewListDeficiencies(records),
    ...listProjectDeficiencies(records),
  ].filter(Boolean);
  return Object.keys(DEFICIENCY_STATUSES).flatMap(kind =>
    deficiencies
      .filter(deficiency => deficiency.kind === kind)
      .map((deficiency, index) => ({...deficiency, id: `${kind}/${index}`})),
  );
}
