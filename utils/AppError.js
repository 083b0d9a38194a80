/** An expected failure. `code` and `parameters` select the user's text in `utils/messages`. */
export class AppError extends Error {
  constructor(code, message, parameters = {}, options = undefined) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
    this.parameters = parameters;
  }
}
