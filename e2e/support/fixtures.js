import {randomUUID} from 'node:crypto';
import {test as base, expect} from '@playwright/test';
import {createCompany, createUser} from '@dev/support/accounts';
import {selectLanguage} from '@translations/i18n';
import {Phone} from './Phone';

export {expect};

const PROJECTS = [
  {number: '100', name: 'Culvert', status: 'active'},
  {number: '101', name: 'Kindergarten', status: 'completed'},
  {number: 'P-102', name: 'Solbakken school', status: 'active'},
];

/** E-mail addresses are unique across companies, so each company gets its own domain. */
export function createEmailDomain() {
  return `${randomUUID().slice(0, 8)}.example`;
}

async function createTestCompany(server) {
  const domain = createEmailDomain();
  const admin = await createCompany(server, {
    name: 'Test Anlegg AS',
    adminName: 'Ingrid Fjellstad',
    adminEmail: `ingrid@${domain}`,
  });
  const addUser = (name, role = 'worker') =>
    createUser(admin, {
      name,
      role,
      email: `${randomUUID().slice(0, 8)}@${domain}`,
    });
  const [supervisor, worker, projects] = await Promise.all([
    addUser('Ola Haugen', 'supervisor'),
    addUser('Kari Nordmann'),
    admin.saveRecords('project', PROJECTS),
  ]);
  return {
    admin,
    supervisor,
    worker,
    addUser,
    projects: Object.fromEntries(
      projects.map(project => [project.number, project]),
    ),
  };
}

export const test = base.extend({
  /** `{apiUrl, databaseUrl, previewUrl}`. It is set by the time that a worker loads this file. */
  server: JSON.parse(process.env.E2E_SERVER ?? 'null'),

  /** A new company: API sessions `admin`, `supervisor` and `worker`, `addUser`, and `projects` by number. */
  company: async ({server}, provide) =>
    provide(await createTestCompany(server)),

  /** Opens the app on a new phone, signed in as the user of an API session if one is given. */
  openPhone: async ({browser, locale, server}, provide) => {
    const contexts = [];
    const uncaughtErrors = [];
    await provide(async session => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => uncaughtErrors.push(error.stack));
      await page.goto(`${server.previewUrl}/app.html`);
      const phone = new Phone(page, selectLanguage([locale.split('-')[0]]));
      if (session) {
        await phone.signIn(session.user.email);
      }
      return phone;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});
