// Type, title and corrective action, oldest first.
const CLOSED_REPORTS = [
  ['hazard', 'Usikret åpning i dekke', 'Tildekket og merket.'],
  ['nearMiss', 'Last løsnet fra stropp', 'Stroppene er kassert og byttet.'],
  ['hazard', 'Skadet strømkabel', 'Kabelen er byttet og hengt opp.'],
  ['hazard', 'Verneutstyr mangler', 'Nytt lager av vernebriller i brakka.'],
  ['incident', 'Gravd over fiberkabel', 'Kabelpåvisning før all graving.'],
  ['hazard', 'Rot i gangvei', 'Fast rydding hver fredag.'],
  ['nearMiss', 'Utrasing i grøft', 'Grøftekasse brukes fra to meters dybde.'],
  ['hazard', 'Dieseltank uten oppsamling', 'Byttet til dobbeltvegget tank.'],
  ['hazard', 'Dårlig lys ved innkjøring', 'To lysmaster er satt opp.'],
  ['nearMiss', 'Dumper rygget mot gangvei', 'Egen snuplass er etablert.'],
  ['hazard', 'Stige uten sikring', 'Erstattet med trappetårn.'],
];
const REPORTERS = ['kari', 'jan', 'per', 'amina', 'marek'];
const PROJECT_NUMBERS = ['P-102', '100', 'P-102', 'P-208'];

export function listClosedCases() {
  return CLOSED_REPORTS.map(([type, title, correctiveAction], index) => {
    const daysAgo = 148 - index * 13;
    const closedDaysAgo = daysAgo - 1 - ((index * 3) % 7);
    const closing = {
      by: 'ola',
      daysAgo: closedDaysAgo,
      time: '14:10',
      assignee: 'tor',
      dueInDays: -closedDaysAgo,
      status: 'closed',
      correctiveAction,
    };
    return {
      by: REPORTERS[index % REPORTERS.length],
      daysAgo,
      time: `09:${10 + index * 4}`,
      project: PROJECT_NUMBERS[index % PROJECT_NUMBERS.length],
      report: {type, title, immediateAction: 'Sperret av. Varslet laget.'},
      steps: [closing],
    };
  });
}

export const CURRENT_CASES = [
  {
    by: 'per',
    daysAgo: 9,
    time: '10:25',
    project: '100',
    photos: ['trench.jpg'],
    report: {
      type: 'hazard',
      title: 'Masser lagret på grøftekanten',
      description: 'Gravemassene ligger under en halv meter fra kanten.',
      immediateAction: 'Stanset arbeidet i grøfta.',
      locationText: 'Profil 120',
      lat: 63.30512,
      lng: 9.82873,
    },
    steps: [
      {by: 'silje', daysAgo: 9, time: '11:02', assignee: 'jan', dueInDays: -2},
      {by: 'jan', daysAgo: 8, time: '07:15', status: 'inProgress'},
      {
        by: 'jan',
        daysAgo: 3,
        time: '13:40',
        comment: 'Halvparten er flyttet. Resten tas når dumperen er ledig.',
        photos: ['excavator.jpg'],
      },
    ],
  },
  {
    by: 'marek',
    daysAgo: 4,
    time: '12:50',
    project: 'P-208',
    report: {
      type: 'incident',
      title: 'Kuttskade ved kapping av armering',
      immediateAction: 'Ga førstehjelp.',
      locationText: 'Gjødselkum',
      injury: 'minor',
      injuryDetails: 'Marek fikk et kutt i venstre hånd. Ikke fravær.',
    },
    steps: [
      {by: 'ola', daysAgo: 4, time: '13:30', assignee: 'silje', dueInDays: 5},
    ],
  },
  {
    by: 'ola',
    daysAgo: 2,
    time: '08:05',
    project: 'P-102',
    photos: ['scaffold.jpg'],
    report: {
      type: 'hazard',
      title: 'Fotlist mangler på stillaset mot skolegården',
      immediateAction: 'Området under er sperret av.',
    },
    steps: [
      {by: 'ola', daysAgo: 2, time: '08:06', assignee: 'tor', dueInDays: 0},
      {by: 'tor', daysAgo: 1, time: '07:30', status: 'inProgress'},
    ],
  },
  {
    by: 'kari',
    daysAgo: 1,
    time: '09:14',
    project: '100',
    photos: ['excavator.jpg', 'trench.jpg'],
    report: {
      type: 'nearMiss',
      title: 'Skuffe svingte over gangvei',
      immediateAction: 'Stanset arbeidet og flyttet sperringen to meter ut.',
      locationText: 'Port nord',
    },
    steps: [],
  },
  {
    by: 'lukasz',
    daysAgo: 1,
    time: '14:02',
    project: 'P-102',
    photos: ['scaffold.jpg'],
    report: {
      type: 'hazard',
      title: 'Løst rekkverk, 2. etasje',
      immediateAction: 'Sperret av.',
      locationText: 'Stillas, østveggen',
      lat: 63.3069,
      lng: 9.8502,
    },
    steps: [
      {by: 'ola', daysAgo: 1, time: '14:20', assignee: 'kari', dueInDays: 1},
    ],
  },
];
