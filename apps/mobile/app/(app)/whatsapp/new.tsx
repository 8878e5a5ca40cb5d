export { NewNumberScreen as default } from '../../../src/features/whatsapp/NewNumberScreen.tsx';
