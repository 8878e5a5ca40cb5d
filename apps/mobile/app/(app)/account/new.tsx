export { NewAccountScreen as default } from '../../../src/features/accounts/AccountFormScreen.tsx';
