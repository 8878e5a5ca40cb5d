export { InstitutionsScreen as default } from '../../../src/features/bank/InstitutionsScreen.tsx';
