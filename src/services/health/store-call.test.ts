import { HealthStoreError } from '../ports/health-store';
import { callStore } from './store-call';

const NATIVE_ERROR = new Error('Native failure');

test.each([
  ['rejected', [NATIVE_ERROR]],
  ['unavailable', [NATIVE_ERROR]],
  ['denied', []],
])('a native cause is reported unless it is a denial: %s', async (reason, expectedErrors) => {
  const reportedErrors = [];
  const device = { reportError: (error) => reportedErrors.push(error) };
  await callStore(device, () => Promise.reject(new HealthStoreError(reason, '', NATIVE_ERROR)));
  expect(reportedErrors).toEqual(expectedErrors);
});
