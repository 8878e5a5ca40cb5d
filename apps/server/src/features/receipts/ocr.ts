export interface Ocr {
  /**
   * The photo's text, once for each independent pass over it.
   * A digit that one pass misreads then shows up as a disagreement.
   */
  read(photo: Buffer): Promise<string[]>;
}
