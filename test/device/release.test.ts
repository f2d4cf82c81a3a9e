import fs from 'node:fs';
import path from 'node:path';
import {version} from '../../package.json';
import {ROOT, strayFiles} from '../../scripts/shipped';

test("only the project's own dev and test files count as stray", () => {
  const sources = [
    'dev/FakePushService.ts',
    'test/support/app.tsx',
    'src/device/index.ts',
    'node_modules/expo/dev/index.js',
  ];
  expect(strayFiles(sources.map(file => path.join(ROOT, file)))).toEqual(
    sources.slice(0, 2).map(path.normalize),
  );
});

test('the iOS project has the version of package.json', () => {
  const settings = path.join(ROOT, 'ios/Settings.xcconfig');
  expect(fs.readFileSync(settings, 'utf8')).toContain(
    `MARKETING_VERSION = ${version}`,
  );
});
