// Builds everything that a release ships into build/, and checks what went in.
import {execSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {buildFunctions} from './buildFunctions';
import {bundlePhone} from './bundlePhone';
import {BUILD, ROOT, sourcesOf, strayFiles, type Bundle} from './shipped';

function sizeOf(files: string[]): number {
  return files.reduce((sum, file) => sum + fs.statSync(file).size, 0);
}

async function bundleFunctions(): Promise<Bundle> {
  const {inputs, outputs} = await buildFunctions(path.join(BUILD, 'functions'));
  const fromRoot = (file: string): string => path.resolve(ROOT, file);
  return {
    name: 'functions',
    bytes: sizeOf(Object.keys(outputs).map(fromRoot)),
    sources: Object.keys(inputs).map(fromRoot),
  };
}

function bundleConsole(): Bundle {
  execSync('npm run -s build -w console -- --sourcemap hidden -l error', {
    cwd: ROOT,
    stdio: 'inherit',
  });
  const assets = path.join(BUILD, 'console', 'assets');
  const files = fs.readdirSync(assets).map(file => path.join(assets, file));
  const maps = files.filter(file => file.endsWith('.map'));
  const sources = maps.flatMap(sourcesOf);
  // The maps were made for this check, and the folder is published as it stands.
  maps.forEach(map => fs.rmSync(map));
  return {
    name: 'console',
    bytes: sizeOf(files.filter(file => !maps.includes(file))),
    sources: sources.map(source => path.resolve(assets, source)),
  };
}

async function main(): Promise<void> {
  const bundles = [
    await bundleFunctions(),
    bundleConsole(),
    ...(await bundlePhone()),
  ];
  for (const {name, bytes, sources} of bundles) {
    console.log(`build/${name.padEnd(10)} ${(bytes / 1e6).toFixed(2)} MB`);
    for (const file of strayFiles(sources)) {
      console.error(`  holds ${file}, which must never ship`);
      process.exitCode = 1;
    }
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
