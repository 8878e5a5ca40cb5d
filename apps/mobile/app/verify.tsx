export { VerifyScreen as default } from '../src/features/welcome/VerifyScreen.tsx';
