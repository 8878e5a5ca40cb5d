import { UPLOAD_FIELD } from '@foiquanto/contracts/capture';

const WHITE_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADElEQVQImWP4//8/AAX+Av5Y8msOAAAAAElFTkSuQmCC';
const SAMPLES_PER_SECOND = 8000;
const WAV_HEADER_BYTES = 44;
const SILENCE = 128;

function bytesOf(text: string): Uint8Array<ArrayBuffer> {
  return Uint8Array.from(text, (character) => character.charCodeAt(0));
}

/** A real image, for tests in which the fake OCR decides what it says. */
export function blankPhoto(): Uint8Array<ArrayBuffer> {
  return bytesOf(atob(WHITE_PIXEL_PNG));
}

/** A real WAV file, 8-bit mono, for tests in which the fake speech server decides what it says. */
export function silentAudio(seconds: number): Uint8Array<ArrayBuffer> {
  const samples = seconds * SAMPLES_PER_SECOND;
  const wav = new Uint8Array(WAV_HEADER_BYTES + samples).fill(SILENCE);
  const header = new DataView(wav.buffer);
  wav.set(bytesOf('RIFF'), 0);
  header.setUint32(4, wav.length - 8, true);
  wav.set(bytesOf('WAVEfmt '), 8);
  header.setUint32(16, 16, true); // Size of the format block
  header.setUint16(20, 1, true); // PCM
  header.setUint16(22, 1, true); // Channels
  header.setUint32(24, SAMPLES_PER_SECOND, true);
  header.setUint32(28, SAMPLES_PER_SECOND, true); // Bytes a second
  header.setUint16(32, 1, true); // Bytes a sample
  header.setUint16(34, 8, true); // Bits a sample
  wav.set(bytesOf('data'), 36);
  header.setUint32(40, samples, true);
  return wav;
}

/** The body that `POST /receipts` and `POST /dictations` take. */
export function uploadOf(bytes: Uint8Array<ArrayBuffer>): FormData {
  const form = new FormData();
  form.append(UPLOAD_FIELD, new Blob([bytes]));
  return form;
}
