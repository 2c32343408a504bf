import {getHighestRiskScore, getRiskLevel} from './risk';

test.each([
  [1, 'low'],
  [6, 'low'],
  [8, 'medium'],
  [12, 'medium'],
  [15, 'high'],
  [25, 'high'],
])('a score of %i is %s', (score, expectedLevel) => {
  expect(getRiskLevel(score)).toBe(expectedLevel);
});

test('the highest score ignores steps that are not rated', () => {
  const steps = [
    {probability: 2, consequence: 3},
    {probability: 5},
    {probability: 3, consequence: 4},
  ];

  expect(getHighestRiskScore(steps)).toBe(12);
});
