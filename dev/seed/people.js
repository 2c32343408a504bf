import {createCompany, createUser} from '../support/accounts';

const EMPLOYEES = {
  ola: {name: 'Ola Haugen', role: 'supervisor'},
  silje: {name: 'Silje Aune', role: 'supervisor'},
  kari: {name: 'Kari Nordmann'},
  jan: {name: 'Jan Kowalski'},
  lukasz: {name: 'Łukasz Wiśniewski'},
  marek: {name: 'Marek Zieliński'},
  per: {name: 'Per Holm'},
  liv: {name: 'Liv Aas', contractHoursPerDay: 6},
  oystein: {name: 'Øystein Bråten'},
  ase: {name: 'Åse Lillevik'},
  tor: {name: 'Tor Erik Sæther'},
  amina: {name: 'Amina Hassan'},
  eirik: {name: 'Eirik Moe'},
  anne: {name: 'Anne-Margrethe Kristoffersen Langørgen'},
};

export async function seedPeople({server, emailDomain}) {
  const ingrid = await createCompany(server, {
    name: 'Fjellstad Anlegg AS',
    adminName: 'Ingrid Fjellstad',
    adminEmail: `ingrid@${emailDomain}`,
  });
  const employees = await Promise.all(
    Object.entries(EMPLOYEES).map(async ([key, fields], index) => [
      key,
      await createUser(ingrid, {
        role: 'worker',
        email: `${key}@${emailDomain}`,
        phone: `68 05 00 ${10 + index}`,
        employeeNumber: String(index + 2),
        birthDate: `${1968 + index * 2}-0${(index % 9) + 1}-${10 + index}`,
        hmsCardNumber: key === 'eirik' ? '' : String(4_120_310 + index * 137),
        ...fields,
      }),
    ]),
  );
  return {people: {ingrid, ...Object.fromEntries(employees)}};
}
