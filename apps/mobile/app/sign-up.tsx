export { SignUpScreen as default } from '../src/features/welcome/SignUpScreen.tsx';
