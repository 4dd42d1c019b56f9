import { AxiosError, isAxiosError } from 'axios';

import type { Error as ErrorBody, ErrorCode } from './generated';

export type FailureCode = ErrorCode | 'network' | 'timeout' | 'file_missing';

export interface RequestFailure {
  code: FailureCode;
  /** Absent if no response arrived. */
  status?: number;
  field?: string;
}

export class MissingFileError extends Error {
  constructor(attachmentId: string) {
    super(`the file is not on this device: attachmentId=${attachmentId}`);
  }
}

export function getFailure(error: unknown): RequestFailure {
  if (error instanceof MissingFileError) {
    return { code: 'file_missing' };
  }
  if (!isAxiosError<Partial<ErrorBody> | null>(error)) {
    return { code: 'internal' };
  }
  if (!error.response) {
    return { code: error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'network' };
  }
  // A proxy in front of the server answers with a body of its own, which has no code.
  const { status, data } = error.response;
  return { code: data?.code ?? 'internal', status, field: data?.field };
}

/** Reports whether the app's own code or the device threw, as opposed to a failed request. */
export function isLocalFailure({ code, status }: RequestFailure): boolean {
  return code === 'internal' && status === undefined;
}

const refusalStatuses = [403, 404, 409, 413, 422];

/** A refusal is final: repeating the same request cannot succeed. */
export function isRefusal(failure: RequestFailure | undefined): boolean {
  if (failure?.code === 'file_missing') {
    return true;
  }
  // The next attempt of an upload asks for the server's offset, which repairs a mismatch.
  const isRetryable = failure?.code === 'internal' || failure?.code === 'upload_offset_mismatch';
  return !isRetryable && refusalStatuses.includes(failure?.status ?? 0);
}

/** Reports whether the requested resource does not exist or is closed to the user. */
export function isAccessError(error: unknown): boolean {
  const failure = getFailure(error);
  return isRefusal(failure) && (failure.status === 403 || failure.status === 404);
}
