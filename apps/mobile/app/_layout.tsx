export { CrashScreen as ErrorBoundary } from '../src/layouts/CrashScreen.tsx';
export { RootLayout as default } from '../src/layouts/RootLayout.tsx';
