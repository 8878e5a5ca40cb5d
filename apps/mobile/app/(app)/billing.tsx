export { BillingScreen as default } from '../../src/features/billing/BillingScreen.tsx';
