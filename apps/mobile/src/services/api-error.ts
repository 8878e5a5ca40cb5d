/** A request that failed. Its message is in Portuguese and fit to show. */
export class ApiError extends Error {
  /** The server's own code, or else "unreachable", "timeout" or "unreadable". */
  readonly code: string;
  /** Missing when no answer came. */
  readonly status?: number;
  /** The request field at fault, where there is one. */
  readonly field?: string;

  constructor({ message, code, status, field }: Omit<ApiError, 'name'>) {
    super(message);
    this.code = code;
    this.status = status;
    this.field = field;
  }
}

export function messageOf(error: unknown): string {
  return error instanceof ApiError ? error.message : 'Algo deu errado. Tente de novo.';
}

export function isPlanLimit(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'planLimit';
}
