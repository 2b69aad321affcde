// Generates ios/ and android/. Expo would also move the app's libraries into `dependencies`, which is undone here.
import { spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

const manifest = readFileSync('package.json');
const command = ['node_modules/expo/bin/cli', 'prebuild', '--no-install', ...process.argv.slice(2)];
const { status } = spawnSync(process.execPath, command, {
  stdio: 'inherit',
  env: { ...process.env, EXPO_NO_TELEMETRY: '1' },
});
writeFileSync('package.json', manifest);
process.exitCode = status ?? 1;
