import type {Schemas} from '@sotto/lib/api/types';

export class HttpError extends Error {
  readonly body: Schemas['ApiError'];

  constructor(
    readonly status: number,
    code: string,
    message: string,
  ) {
    super(`Request refused with status ${status} and code "${code}"`);
    this.body = {code, message};
  }
}
