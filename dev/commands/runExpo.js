import { execFileSync } from 'node:child_process';

const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs the Expo CLI without network access, and throws with its output if it fails. */
export function runExpo(commandArguments) {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
