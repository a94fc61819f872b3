import { existsSync } from 'node:fs';
import path from 'node:path';

export const SERVER_DIRECTORY = path.join(import.meta.dirname, '..', 'server');

/** Returns the interpreter of the server's virtual environment, or exits if there is none. */
export function getPythonPath(): string {
  const executable = process.platform === 'win32' ? 'Scripts/python.exe' : 'bin/python';
  const pythonPath = path.join(SERVER_DIRECTORY, '.venv', executable);
  if (!existsSync(pythonPath)) {
    console.error("The server's packages are not installed: run `poetry -C server install`.");
    process.exit(1);
  }
  return pythonPath;
}
