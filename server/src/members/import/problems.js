import { ApiError } from '../../lib/errors.js';

const MAX_VALUE_LENGTH = 120;

/**
 * Describes why a row or a file cannot be imported. `value` is the offending
 * cell, or the line that the row repeats. The back office translates `code`.
 */
export function buildProblem(code, value = '') {
  return { code, value: String(value).slice(0, MAX_VALUE_LENGTH) };
}

/** Refuses a whole file. The response adds `problem` to the usual error. */
export class ImportFileError extends ApiError {
  constructor(problemCode, message, { line, value } = {}) {
    super({
      status: 422,
      code: 'validation_failed',
      message,
      fieldErrors: { file: problemCode },
    });
    this.problem = { ...buildProblem(problemCode, value), line };
  }

  toJSON() {
    return { ...super.toJSON(), problem: this.problem };
  }
}
