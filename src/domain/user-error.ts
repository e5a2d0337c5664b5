/** An expected failure whose message is written for the user and is safe to display. */
export class UserError extends Error {
  override name = 'UserError';
}
