export { readReceipt } from './receipt.ts';
