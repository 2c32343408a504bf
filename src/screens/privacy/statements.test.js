import {readdirSync, readFileSync} from 'node:fs';
import {STATEMENTS} from './statements';

const STATEMENT_NAMES_BY_MODULE = {
  'redux/sites/checkIns.js': 'checkIn',
  'redux/time/clock.js': 'clock',
  'screens/deviations/forms/usePositionValue.js': 'deviation',
  'screens/sites/checkIn/useLocation.js': 'checkIn',
  'screens/sites/register/CoordinatesField.js': 'site',
};

test('the notice has a statement for every module that reads the position', () => {
  const names = readdirSync('src', {recursive: true})
    .filter(path => /(?<!\.test)\.js$/.test(path))
    .filter(path =>
      readFileSync(`src/${path}`, 'utf8').includes('readPosition('),
    )
    .map(path => STATEMENT_NAMES_BY_MODULE[path] ?? path);

  expect(new Set(names)).toEqual(
    new Set(STATEMENTS.position.map(({name}) => name)),
  );
});
