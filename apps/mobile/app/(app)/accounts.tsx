export { AccountsScreen as default } from '../../src/features/accounts/AccountsScreen.tsx';
