/** Runs the server's Python interpreter in server/ with this script's arguments. */
import { spawn } from 'node:child_process';

import { getPythonPath, SERVER_DIRECTORY } from './serverEnvironment.mts';

const python = spawn(getPythonPath(), process.argv.slice(2), {
  cwd: SERVER_DIRECTORY,
  stdio: 'inherit',
});
// The terminal sends SIGINT to the child too; this process only waits for it.
process.on('SIGINT', () => {});
process.on('SIGTERM', () => python.kill());
python.on('exit', (exitCode) => process.exit(exitCode ?? 1));
