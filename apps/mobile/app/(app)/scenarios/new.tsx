export { ScenarioForm as default } from '../../../src/features/forecast/ScenarioForm.tsx';
