export { CodeScreen as default } from '../../../src/features/whatsapp/CodeScreen.tsx';
