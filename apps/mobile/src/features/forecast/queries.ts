import {
  forecastSchema,
  scenarioSchema,
  type Forecast,
  type Scenario,
} from '@foiquanto/contracts/forecast';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiList, useApiQuery } from '../../services/queries.ts';

/** Without `months`, as far ahead as the plan allows. */
export function useForecast(months?: number): UseQueryResult<Forecast> {
  return useApiQuery('/forecast', forecastSchema, { query: { months }, keepPrevious: true });
}

export function useScenarios(): UseQueryResult<Scenario[]> {
  return useApiList('/scenarios', scenarioSchema);
}
