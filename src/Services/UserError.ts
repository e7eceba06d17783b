/** An error whose message is written for the app's users. */
export class UserError extends Error {
  override name = "UserError";
}
