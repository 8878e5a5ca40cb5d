export { GoalForm as default } from '../../../src/features/goals/GoalForm.tsx';
