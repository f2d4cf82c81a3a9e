import path from 'node:path';
import * as esbuild from 'esbuild';
import manifest from '../functions/package.json';

const ROOT = path.join(__dirname, '..');

/** What firebase.json deploys. */
export const RELEASE_FUNCTIONS = path.join(ROOT, 'functions');

/** Bundles domain/ and its libraries in. Cloud Functions installs the rest. */
function bundling(folder: string): esbuild.BuildOptions & {metafile: true} {
  return {
    absWorkingDir: ROOT,
    entryPoints: ['functions/src/index.ts'],
    outfile: path.join(folder, manifest.main),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
    metafile: true,
    logLevel: 'warning',
  };
}

/** Builds the functions into `folder`, and tells what went into the bundle. */
export async function buildFunctions(
  folder = RELEASE_FUNCTIONS,
): Promise<esbuild.Metafile> {
  return (await esbuild.build(bundling(folder))).metafile;
}

/** Builds again after each edit, until stopped. */
export async function watchFunctions(
  folder: string,
): Promise<{stop(): Promise<void>}> {
  const builder = await esbuild.context(bundling(folder));
  await builder.watch();
  return {stop: () => builder.dispose()};
}

if (require.main === module) {
  // esbuild has already printed the errors.
  buildFunctions().catch(() => process.exit(1));
}
