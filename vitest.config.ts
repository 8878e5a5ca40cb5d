import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Screens are tested by Jest, in *.test.tsx, since React Native needs its preset.
    include: ['**/*.test.ts'],
    // Loading the server anew for each file would take longer than all the tests do.
    isolate: false,
    // The default spares one core, which on a two-core machine is half of it.
    maxWorkers: '100%',
    restoreMocks: true,
    unstubGlobals: true,
    testTimeout: 30_000,
    hookTimeout: 30_000,
    expect: { poll: { timeout: 20_000, interval: 10 } },
  },
});
