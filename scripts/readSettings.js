// Plain JavaScript, because Metro's config and Gradle load it with Node alone.
const fs = require('node:fs');
const path = require('node:path');
const {parseEnv} = require('node:util');

function readEnvFile(name) {
  const file = path.join(__dirname, '..', name);
  return fs.existsSync(file) ? parseEnv(fs.readFileSync(file, 'utf8')) : {};
}

/**
 * What `@env` will hold in a build. The environment wins over .env.
 * @returns {Record<string, string>}
 */
function readSettings() {
  const saved = readEnvFile('.env');
  const names = [...Object.keys(readEnvFile('.env.example')), 'DEV_HOST'];
  return Object.fromEntries(
    names.map(name => [name, process.env[name] || saved[name] || '']),
  );
}

module.exports = {readSettings};
