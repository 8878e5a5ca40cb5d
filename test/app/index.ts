export { fill, pick, see, seeNo, tap } from './gestures.ts';
export { launch, openApp, setUpPhone, untilKept } from './open-app.tsx';
export { startServer, type TestServer } from './server.ts';
