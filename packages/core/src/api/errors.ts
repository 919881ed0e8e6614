import { HttpStatusCode, isAxiosError } from 'axios';

/** The server's ApiError, or a client-side failure in the same shape. */
export interface RequestError {
  /** A server error code, "network" when no response arrived, or "unknown". */
  code: string;
  message: string;
  field?: string;
  /** The HTTP status. Absent when no response arrived. */
  status?: number;
}

function isRequestError(value: unknown): value is RequestError {
  return (
    typeof value === 'object' &&
    value !== null &&
    'code' in value &&
    typeof value.code === 'string' &&
    'message' in value
  );
}

/** Normalises an error from axios, RTK Query or a socket acknowledgement. */
export function toRequestError(error: unknown): RequestError {
  if (!isAxiosError(error)) {
    return isRequestError(error) ? error : { code: 'unknown', message: String(error) };
  }
  if (error.response === undefined) {
    return { code: 'network', message: error.message };
  }
  const { status } = error.response;
  const body: unknown = error.response.data;
  if (isRequestError(body)) {
    return { ...body, status };
  }
  // Any other body comes from a proxy. Only its size limit is a permanent refusal.
  const code = status === HttpStatusCode.PayloadTooLarge ? 'limit_exceeded' : 'unavailable';
  return { code, message: error.message, status };
}

const RETRYABLE_CODES = ['network', 'unavailable', 'rate_limited', 'unauthorized', 'internal'];

/** Whether the same request can succeed later. "unauthorized" can, after the next sign-in. */
export function isRetryableError(error: RequestError): boolean {
  return RETRYABLE_CODES.includes(error.code);
}
