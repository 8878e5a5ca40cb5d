export interface Speech {
  /** The Portuguese spoken in an audio file, or an empty text when nobody speaks. */
  transcribe(audio: Uint8Array): Promise<string>;
}
