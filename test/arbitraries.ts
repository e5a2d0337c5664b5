import * as fc from 'fast-check';

/** The fixed seed makes a failure reproducible. */
export const PROPERTY_OPTIONS = { seed: 27, numRuns: 300 };

/** A valid amount. Each magnitude is drawn equally often, since small amounts parse differently. */
export const amountArbitrary = fc
  .oneof(...[1e3, 1e4, 1e6, 1e8].map((max) => fc.integer({ min: 1, max })))
  .map((thousandths) => thousandths / 1000);

export const dayKeyArbitrary = fc
  .date({ min: new Date('1905-01-01'), max: new Date('2100-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));
