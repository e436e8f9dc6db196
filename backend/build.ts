import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

await build({
  entryPoints: ['src/main.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  sourcemap: true,
  // Workspaces are TypeScript source and must be compiled in; other packages load at run time.
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@pora/')),
});
