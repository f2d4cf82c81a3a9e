// Both native release builds run this first, so that no app ships with a setting missing.
import {parseSettings} from '../src/device/settings';
import {readSettings} from './readSettings';

try {
  parseSettings(readSettings());
} catch (error) {
  // Xcode lists a line that starts like this among the build's errors.
  console.error(`error: ${(error as Error).message}`);
  process.exitCode = 1;
}
