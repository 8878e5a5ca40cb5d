export { MagicLinkScreen as default } from '../src/features/welcome/MagicLinkScreen.tsx';
