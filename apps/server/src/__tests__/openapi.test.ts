import published from '../../../../docs/openapi.json';
import { describeApi } from '../openapi/describe';

test('docs/openapi.json is current (`npm run openapi` writes it)', async () => {
  expect(published).toEqual(await describeApi());
});
