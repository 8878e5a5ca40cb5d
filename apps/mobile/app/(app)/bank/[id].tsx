export { ConnectionScreen as default } from '../../../src/features/bank/ConnectionScreen.tsx';
