export { BudgetForm as default } from '../../../src/features/budgets/BudgetForm.tsx';
