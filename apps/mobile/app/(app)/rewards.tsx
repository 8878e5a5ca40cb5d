export { RewardsScreen as default } from '../../src/features/rewards/RewardsScreen.tsx';
