export { TabsLayout as default } from '../../../src/layouts/TabsLayout.tsx';
