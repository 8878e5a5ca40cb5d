export { EditScenarioScreen as default } from '../../../src/features/forecast/ScenarioForm.tsx';
