import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

/** Each is hundreds of small modules, which take far less memory as the part of them that we use. */
const BUNDLED_LIBRARIES = ['date-fns', 'drizzle-orm', 'zod'];

// Our own packages are TypeScript source, so they go into the bundle too.
function isExternal(name: string): boolean {
  return !name.startsWith('@foiquanto/') && !BUNDLED_LIBRARIES.includes(name);
}

await build({
  entryPoints: ['src/main.ts', 'src/admin.ts', 'src/features/reports/xlsx-worker.js'],
  entryNames: '[name]',
  outdir: process.argv[2] ?? 'dist',
  bundle: true,
  // Keeps what is imported on demand from being loaded at start-up.
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // Node keeps the maps in memory, and a stack trace needs only their positions.
  sourcesContent: false,
  external: Object.keys(manifest.dependencies).filter(isExternal),
});
