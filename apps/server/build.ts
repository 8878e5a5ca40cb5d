import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

await build({
  entryPoints: ['src/main.ts', 'src/admin.ts', 'src/features/reports/xlsx-worker.js'],
  entryNames: '[name]',
  outdir: process.argv[2] ?? 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // Our own packages are TypeScript source, so they go into the bundle.
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@foiquanto/')),
});
