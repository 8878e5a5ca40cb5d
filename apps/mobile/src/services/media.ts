/** A photo or recording in the phone's cache, until it has been sent. */
export interface MediaFile extends Blob {
  delete: () => void;
}

export interface Permission {
  check: () => Promise<{ granted: boolean }>;
  /** Asks the user, unless they have already answered for good. */
  request: () => Promise<{ granted: boolean }>;
}
