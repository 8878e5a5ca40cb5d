export { SupportScreen as default } from '../../../src/features/settings/SupportScreen.tsx';
