export { EditTransactionScreen as default } from '../../../src/features/transaction-form/EditTransactionScreen.tsx';
