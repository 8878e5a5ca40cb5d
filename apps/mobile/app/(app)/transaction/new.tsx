export { NewTransactionScreen as default } from '../../../src/features/transaction-form/NewTransactionScreen.tsx';
