const PROJECTS = [
  {
    number: '100',
    name: 'Fv. 714 stikkrenne',
    address: 'Gjølme, Orkanger',
    jobTitles: ['Graving', 'Rørlegging'],
  },
  {
    number: '101',
    name: 'Evjen barnehage',
    address: 'Evjenvegen 3',
    status: 'completed',
    jobTitles: [],
  },
  {
    number: 'P-102',
    name: 'Solbakken skole',
    address: 'Skolevegen 8, Orkanger',
    jobTitles: ['Drenering', 'Grunnmur', 'Uteområde'],
  },
  {
    number: 'P-208',
    name: 'Nordli fjøs',
    address: 'Nordlivegen 12',
    jobTitles: ['Gjødselkum'],
  },
  {
    number: 'P-215',
    name: 'Hitra kai',
    address: 'Sandstad, Hitra',
    jobTitles: [],
  },
];

export async function seedProjects({people}) {
  const projects = await people.ola.saveRecords(
    'project',
    PROJECTS.map(({jobTitles, ...project}) => ({status: 'active', ...project})),
  );
  const jobs = await people.ola.saveRecords(
    'job',
    PROJECTS.flatMap(({jobTitles}, index) =>
      jobTitles.map(title => ({
        projectId: projects[index].id,
        title,
        status: 'open',
      })),
    ),
  );
  return {
    projects: Object.fromEntries(
      projects.map(project => [project.number, project]),
    ),
    jobs,
  };
}
