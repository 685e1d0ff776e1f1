import { errorSchema, type FieldErrors } from '@biogas/core';
import { AxiosError, isAxiosError } from 'axios';

/** A failed call, with a message fit to show. */
export class ApiError extends Error {
  constructor(
    message: string,
    /** Null when the server itself gave no answer. */
    readonly status: number | null = null,
    /** A message for each field at fault. */
    readonly fields: FieldErrors = {},
  ) {
    super(message);
  }

  /** Whether the same call may succeed later. */
  get isTemporary(): boolean {
    return this.status === null || this.status === 408 || this.status === 429 || this.status >= 500;
  }

  /** Whether the thing is gone, or no longer this member's to see or change. */
  get isDenied(): boolean {
    return this.status === 403 || this.status === 404;
  }
}

export const FOREIGN_ANSWER = 'Something other than the monitoring server answered. Check the address and the network.';

function whyUnreachable({ config, request }: AxiosError): string {
  // A phone leaves the system's own reason here, in the system's language. A browser gives none.
  if (!config?.responseType && /[cz]ertifi/i.test(String(request?.responseText))) {
    return 'This device does not trust the server’s certificate. It may have expired, or come from an authority that the app does not know.';
  }
  const isFirstContact = config?.baseURL?.startsWith('https:') && !config.headers.has('Authorization');
  return isFirstContact
    ? 'The server cannot be reached. Check the address, your connection, and that this device trusts the server’s certificate.'
    : 'The server cannot be reached. Check your connection.';
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError(error)) return new ApiError(error instanceof Error ? error.message : String(error));
  if (error.code === AxiosError.ECONNABORTED) return new ApiError('The server took too long to answer.');
  if (!error.response) return new ApiError(whyUnreachable(error));

  // A Wi-Fi login page or a proxy can send any status, and must not sign anyone out or drop their work.
  const { status, data, config } = error.response;
  const body = errorSchema.safeParse(data);
  if (!body.success) return new ApiError(status >= 500 ? 'The server is not available just now.' : FOREIGN_ANSWER);

  const { code, message, fields } = body.data.error;
  if (code === 'not_found') return new ApiError('It was deleted, or you no longer have access to it.', status);
  const refusedByRole = status === 403 && config.headers.has('Authorization');
  return new ApiError(refusedByRole ? 'Not permitted' : message, status, fields);
}
