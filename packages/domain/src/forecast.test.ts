import { expect, test } from 'vitest';
import { projectBalance, sampleOf } from './forecast.ts';

test.each([
  ['2026-03-10', { from: '2026-10-01', to: '2026-12-31', fullMonths: 3 }],
  ['2026-11-01', { from: '2026-11-01', to: '2026-12-31', fullMonths: 2 }],
  ['2026-11-02', { from: '2026-12-01', to: '2026-12-31', fullMonths: 1 }],
  ['2026-12-02', { from: '2026-12-16', to: '2027-01-14', fullMonths: 0 }],
])('a history from %s is averaged over the full months that it holds', (start, sample) => {
  expect(sampleOf(start, '2027-01-14')).toEqual(sample);
});

function scenarioLine(scenario) {
  const outlook = { today: '2027-01-14', months: 6, balanceCents: 0, monthlyFlowCents: 0 };
  return projectBalance({ ...outlook, scenarios: [scenario] }).map((point) => point.scenarioCents);
}

test('a scenario counts only in its own months', () => {
  const line = scenarioLine({ monthlyDeltaCents: 100, startMonth: '2027-03', months: 2 });

  expect(line).toEqual([0, 0, 0, 100, 200, 200, 200]);
});

test('the months of a scenario that have already passed are left out', () => {
  const line = scenarioLine({ monthlyDeltaCents: 100, startMonth: '2026-11', months: 3 });

  expect(line).toEqual([0, 100, 100, 100, 100, 100, 100]);
});
