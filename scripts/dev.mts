/** Starts the API, then Metro. When either exits, or on Ctrl-C, both stop. */
import { type ChildProcess, spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import { getPythonPath, SERVER_DIRECTORY } from './serverEnvironment.mts';

const API_PORT = process.env.API_PORT ?? '8000';
const POLL_INTERVAL_MS = 250;

const children: ChildProcess[] = [];
let isStopping = false;

function stopChildren(): void {
  isStopping = true;
  children.forEach((child) => child.kill());
}

function superviseChild(child: ChildProcess): void {
  children.push(child);
  child.on('exit', (exitCode) => {
    if (!isStopping) {
      process.exitCode = exitCode ?? 1;
      stopChildren();
    }
  });
}

function isApiReady(): Promise<boolean> {
  return fetch(`http://127.0.0.1:${API_PORT}/health/ready`).then(
    (response) => response.ok,
    () => false,
  );
}

process.on('SIGINT', stopChildren);
process.on('SIGTERM', stopChildren);

superviseChild(
  spawn(getPythonPath(), ['-m', 'dev'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
  }),
);
while (!isStopping && !(await isApiReady())) {
  await sleep(POLL_INTERVAL_MS);
}

if (!isStopping) {
  const expoCliPath = fileURLToPath(import.meta.resolve('expo/bin/cli'));
  // Metro inherits the terminal, which it needs for the QR code and its keyboard commands.
  superviseChild(
    spawn(process.execPath, [expoCliPath, 'start', 'dev', ...process.argv.slice(2)], {
      stdio: 'inherit',
      env: { ...process.env, EXPO_PUBLIC_API_PORT: API_PORT },
    }),
  );
}
