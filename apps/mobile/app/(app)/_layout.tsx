export { SignedInLayout as default } from '../../src/layouts/SignedInLayout.tsx';
