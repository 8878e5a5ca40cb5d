export { EditAccountScreen as default } from '../../../src/features/accounts/AccountFormScreen.tsx';
