/**
 * An expected failure. Screens choose their wording by `code`; `message` is
 * for developers and never reaches the screen.
 */
export class AppError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}
