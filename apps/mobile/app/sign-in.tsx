export { SignInScreen as default } from '../src/features/welcome/SignInScreen.tsx';
