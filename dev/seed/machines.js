import {addDays} from '@domain/calendar';
import {createMachine} from '@domain/machines/machineForm';
import {getUsualOperatorClass} from '@domain/machines/machineTypes';
import {createId} from '@utils/ids';

/** `[name, type, serial, hoursMeter, responsible]` by the key under which later steps find the machine. */
const MACHINES = {
  volvo: ['Volvo EC220', 'excavator', '310422', 4218, 'kari'],
  cat: ['Cat 938M', 'wheelLoader', 'J3R04417', 6931, 'jan'],
  hydrema: ['Hydrema 912G', 'dumper', '15208', 2764, 'per'],
  kubota: ['Kubota KX057', 'excavator', '58731', 1502, 'lukasz'],
  valtra: ['Valtra N155', 'tractor', 'XH 4821', 3377, 'oystein'],
  linde: ['Linde H30', 'forklift', 'H2X393', 8120],
};

const EQUIPMENT = [
  {name: 'Tysse 6260', type: 'trailer', serial: 'AS 7310'},
  {
    name: 'Hitachi ZX130',
    type: 'excavator',
    hoursMeter: 11_840,
    status: 'archived',
  },
];

const MAINTENANCE = [
  {
    machine: 'volvo',
    dayOffset: -190,
    description: 'Motorolje, filtre og olje på svingmotor',
    hoursAt: 3248,
    cost: 18_940,
    nextServiceHours: 3750,
  },
  {
    machine: 'volvo',
    dayOffset: -88,
    description: '500-timersservice',
    hoursAt: 3750,
    cost: 12_450,
    nextServiceHours: 4250,
  },
  {
    machine: 'volvo',
    dayOffset: -23,
    kind: 'repair',
    description: 'Nye tenner på graveskuffen',
    hoursAt: 4102,
    cost: 3280.5,
  },
  {
    machine: 'cat',
    dayOffset: -120,
    description: '1000-timersservice',
    hoursAt: 6400,
    cost: 24_300,
    nextServiceHours: 6900,
  },
  {
    machine: 'hydrema',
    dayOffset: -41,
    description: 'Olje, filtre og bremsekontroll',
    hoursAt: 2560,
    cost: 9870,
    nextServiceHours: 3060,
  },
];

/** @param {import('./index').Seed} seed */
export async function seedMachines({people, templates, today}) {
  const photoKey = await people.ola.uploadSampleMedia('excavator.jpg');
  const records = await people.ola.saveRecords('machine', [
    ...Object.entries(MACHINES).map(
      ([key, [name, type, serial, hoursMeter, responsible]]) => ({
        ...createMachine(createId(), templates),
        name,
        type,
        serial,
        hoursMeter,
        photoKey: key === 'kubota' ? photoKey : undefined,
        responsibleUserId: people[responsible]?.user.id,
        operatorClass: getUsualOperatorClass(type),
        requiresInspection: Boolean(getUsualOperatorClass(type)),
      }),
    ),
    ...EQUIPMENT,
  ]);
  const machines = Object.fromEntries(
    Object.keys(MACHINES).map((key, index) => [key, records[index]]),
  );
  await people.ola.saveRecords(
    'maintenance',
    MAINTENANCE.map(({machine, dayOffset, ...fields}) => ({
      machineId: machines[machine].id,
      date: addDays(today, dayOffset),
      ...fields,
    })),
  );
  return {machines};
}
