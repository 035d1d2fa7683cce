// Writes docs/openapi.json. Run it with `npm run openapi`.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describeApi } from './describe';

void describeApi().then(document =>
  writeFile(path.resolve(__dirname, '../../../../docs/openapi.json'), JSON.stringify(document))
);
