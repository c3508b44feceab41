import { spawnSync } from 'node:child_process';

/** Runs a command line, and ends this process if it fails. */
export function run(command, env = {}) {
  console.log(`> ${command}`);
  const { status } = spawnSync(command, {
    shell: true,
    stdio: 'inherit',
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ...env },
  });
  if (status !== 0) process.exit(status ?? 1);
}
