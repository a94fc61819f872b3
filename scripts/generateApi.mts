/** Writes the OpenAPI file and the app's API client. With --check, fails if either is stale. */
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

import { generateEndpoints } from '@rtk-query/codegen-openapi';
import { format, resolveConfig } from 'prettier';

import { getPythonPath, SERVER_DIRECTORY } from './serverEnvironment.mts';

const SCHEMA_PATH = 'server/openapi.json';
const CLIENT_PATH = 'src/store/api/generated.ts';

function updateFile(filePath: string, content: string): void {
  if (existsSync(filePath) && readFileSync(filePath, 'utf8') === content) {
    return;
  }
  if (process.argv.includes('--check')) {
    console.error(`${filePath} is stale: run \`npm run generate:api\`.`);
    process.exit(1);
  }
  writeFileSync(filePath, content);
}

const schema = execFileSync(getPythonPath(), ['-m', 'scripts.export_openapi'], {
  cwd: SERVER_DIRECTORY,
  encoding: 'utf8',
});
updateFile(SCHEMA_PATH, schema);

const client = await generateEndpoints({
  schemaFile: SCHEMA_PATH,
  apiFile: '@/store/api/base',
  apiImport: 'emptyApi',
  exportName: 'generatedApi',
  encodePathParams: true,
  useUnknown: true,
  tag: true,
});
const prettierOptions = { ...(await resolveConfig(CLIENT_PATH)), filepath: CLIENT_PATH };
const header = `// Generated from ${SCHEMA_PATH} by \`npm run generate:api\`. Do not edit.\n`;
updateFile(CLIENT_PATH, await format(header + client, prettierOptions));
