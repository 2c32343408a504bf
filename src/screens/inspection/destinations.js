import {ADMINISTRATION_ROUTES} from '@screens/administration/routes';
import {
  CERTIFICATE_ROUTES,
  getInspectionFormDestination,
  getTrainingFormDestination,
} from '@screens/certificates/routes';
import {CHEMICAL_ROUTES} from '@screens/chemicals/routes';
import {getDeviationDestination} from '@screens/deviations/routes';
import {MACHINE_ROUTES} from '@screens/machines/routes';
import {SAFETY_FORM_ROUTES} from '@screens/safetyForms/routes';
import {SITE_ROUTES} from '@screens/sites/routes';

/** Only an administrator edits an employee. The page of their stay tells a supervisor so. */
function getPersonDestination(person, isAdmin) {
  if (person.kind !== 'employee') {
    return [SITE_ROUTES.guestForm, {guestId: person.id}];
  }
  return isAdmin
    ? [ADMINISTRATION_ROUTES.userForm, {userId: person.id}]
    : [SITE_ROUTES.stay, {checkInId: person.stays.at(-1).id}];
}

/**
 * Returns the screen on which the user corrects a deficiency.
 *
 * @param {import('@domain/inspection/deficiencies').Deficiency} deficiency
 * @returns {import('@navigation/features').Destination}
 */
export function getCorrectionDestination(
  {kind, subject, formKind, machine},
  isAdmin,
) {
  const {id} = subject;
  switch (kind) {
    case 'outOfService':
    case 'overdueCheck':
      return [MACHINE_ROUTES.card, {machineId: id}];
    case 'overdueService':
      return [MACHINE_ROUTES.maintenance, {machineId: id}];
    case 'expertInspection':
      return getInspectionFormDestination(subject);
    case 'operatorTraining':
      return getTrainingFormDestination(machine, id);
    case 'expiredCertificate':
      return [CERTIFICATE_ROUTES.detail, {certificateId: id}];
    case 'overdueDeviation':
    case 'unassignedDeviation':
      return getDeviationDestination(id);
    case 'missingForm':
      return [SAFETY_FORM_ROUTES.editor, {kind: formKind, projectId: id}];
    case 'draftForm':
      return [SAFETY_FORM_ROUTES.detail, {formId: id, section: 'signatures'}];
    case 'dataSheet':
      return [
        isAdmin ? CHEMICAL_ROUTES.form : CHEMICAL_ROUTES.detail,
        {chemicalId: id},
      ];
    case 'missingSite':
      return [SITE_ROUTES.form, {projectId: id}];
    case 'siteFields':
      return [SITE_ROUTES.form, {siteId: id}];
    case 'missingCheckIns':
      return [SITE_ROUTES.detail, {siteId: id}];
    case 'personFields':
      return getPersonDestination(subject, isAdmin);
  }
}
