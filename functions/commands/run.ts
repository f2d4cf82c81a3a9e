import {parseArgs} from 'node:util';

/** Acts on one subject, and returns the line to print. */
type Action = (subject: string) => Promise<string>;

async function carryOut(
  usage: string,
  actions: Record<string, Action>,
): Promise<string> {
  const {positionals} = parseArgs({allowPositionals: true});
  const [name, subject] = positionals;
  if (positionals.length !== 2 || !Object.hasOwn(actions, name)) {
    throw new Error(`Usage: ${usage}`);
  }
  // Never fall back on whichever project this computer used last.
  if (!process.env.GCLOUD_PROJECT) {
    throw new Error('Set GCLOUD_PROJECT to the id of the Firebase project.');
  }
  return actions[name](subject);
}

/** Runs `<action> <subject>` from the command line. */
export function run(usage: string, actions: Record<string, Action>): void {
  carryOut(usage, actions).then(console.log, error => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
