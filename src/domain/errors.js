/** An expected failure. `code` selects the user-facing text; `message` is for developers. */
export class AppError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

/** Rejection handler for best-effort work whose failure does not change the caller's result. */
export function ignoreError() {}
