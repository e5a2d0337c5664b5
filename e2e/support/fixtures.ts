import { test as base, expect } from '@playwright/test';

export { expect };

export const test = base.extend({
  /** The clock starts here and keeps running. The default is Thursday 9:41 in Los Angeles. */
  startTime: ['2027-01-07T09:41:00-08:00', { option: true }],
  /** A console error that the test provokes on purpose. */
  expectedError: [null, { option: true }],

  async context({ context, baseURL, startTime, expectedError }, runTest) {
    const problems = [];
    context.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
    context.on('weberror', (webError) => problems.push(String(webError.error())));
    context.on('request', (request) => {
      const url = new URL(request.url());
      if (url.protocol !== 'data:' && url.origin !== baseURL)
        problems.push(`External request: ${url}`);
    });
    await context.clock.install({ time: startTime });

    await runTest(context);

    expect(problems.filter((problem) => !expectedError?.test(problem))).toEqual([]);
  },
});
