import fs from 'node:fs';
import path from 'node:path';

export const ROOT = path.join(__dirname, '..');
export const BUILD = path.join(ROOT, 'build');

const NEVER_SHIPPED = ['dev', 'test', 'bench', 'scripts'];

/** One thing that a release ships. */
export interface Bundle {
  name: string;
  bytes: number;
  /** The absolute path of each file that went into it. */
  sources: string[];
}

export function sourcesOf(sourceMapFile: string): string[] {
  return JSON.parse(fs.readFileSync(sourceMapFile, 'utf8')).sources;
}

/** Those of `sources` that must not ship, named from the project's root. */
export function strayFiles(sources: string[]): string[] {
  return sources
    .map(source => path.relative(ROOT, source))
    .filter(file => NEVER_SHIPPED.includes(file.split(path.sep)[0]));
}
