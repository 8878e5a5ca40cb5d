import type { Projection } from '@foiquanto/contracts/forecast';
import type { ForecastPoint } from '@foiquanto/domain/forecast';

export function lastPoint({ points }: Projection): ForecastPoint {
  return points.reduce((latest, point) => (point.day > latest.day ? point : latest));
}

export function hasScenarioLine({ points }: Projection): boolean {
  return points.some((point) => point.scenarioCents !== point.baselineCents);
}
