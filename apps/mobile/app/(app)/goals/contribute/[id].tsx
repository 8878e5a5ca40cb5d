export { ContributionScreen as default } from '../../../../src/features/goals/ContributionScreen.tsx';
