import { defineConfig } from 'vitest/config';

export default defineConfig({
  // Screens are tested by Jest, in *.test.tsx, since React Native needs its preset.
  test: { include: ['**/*.test.ts'], testTimeout: 30_000, hookTimeout: 30_000 },
});
