import {createCompany, TEST_PASSWORD} from '../support/accounts';

const EMPLOYEE_ROLES = {ola: 'supervisor', kari: 'worker', piotr: 'worker'};

export function getEmail(name) {
  return `${name}@faults.example`;
}

/** Starts a session, and resolves to the body of the login response. */
export function logIn(server, name) {
  return server.postJson('/auth/login', {
    email: getEmail(name),
    password: TEST_PASSWORD,
  });
}

/**
 * Creates a company with the administrator `ingrid`, three employees, and one of each record
 * that field work refers to.
 *
 * @param {import('./TestServer').TestServer} server
 */
export async function createFirm(server) {
  const admin = await createCompany(server, {
    name: 'Fault Test AS',
    adminName: 'ingrid',
    adminEmail: getEmail('ingrid'),
  });
  for (const [name, role] of Object.entries(EMPLOYEE_ROLES)) {
    const email = getEmail(name);
    const password = TEST_PASSWORD;
    await admin.sendJson('POST', '/users', {name, role, email, password});
  }
  const {id: projectId} = await admin.saveRecord('project', {
    number: '1',
    name: 'School',
    status: 'active',
  });
  await admin.saveRecord('site', {projectId, name: 'Gate', lat: 63, lng: 10});
  await admin.saveRecord('machine', {name: 'Excavator'});
  await admin.saveRecord('checklistTemplate', {
    name: 'Scaffolding',
    kind: 'checklist',
    items: [{id: 'rails', text: 'Guard rails'}],
  });
  return {projectId};
}
