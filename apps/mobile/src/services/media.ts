/** A photo or recording in the phone's cache, until it has been sent. */
export interface MediaFile extends Blob {
  delete: () => void;
}
