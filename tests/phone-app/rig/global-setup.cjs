// The server starts its media and database processes from a bundle.
const { execFileSync } = require('node:child_process');

module.exports = () =>
  void execFileSync(process.execPath, ['--import', 'tsx', 'tests/phone-app/rig/world.ts', 'bundle']);
