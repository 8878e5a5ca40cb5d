const STORAGE_CODES = /^(SQLITE_(BUSY|FULL|IOERR|READONLY)|ENOSPC|EDQUOT|EFBIG)/;

/** A locked database or a full disk: nothing was saved, and a later try may work. */
export function isStorageFault(error: unknown): boolean {
  return error instanceof Error && 'code' in error && STORAGE_CODES.test(String(error.code));
}
