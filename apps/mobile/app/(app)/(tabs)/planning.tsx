export { PlanningScreen as default } from '../../../src/features/planning/PlanningScreen.tsx';
