export { ForecastScreen as default } from '../../src/features/forecast/ForecastScreen.tsx';
