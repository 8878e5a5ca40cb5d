const KB = 1024;
const MB = 1024 * KB;

export const LIMITS = {
  messageCharacters: 4096,
  recordsPerMessage: 30,
  descriptionCharacters: 120,
  jsonBytes: 64 * KB,
  webhookBytes: 3 * MB,
  imageBytes: 15 * MB,
  imagePixels: 64_000_000,
  audioBytes: 16 * MB,
  audioSeconds: 120,
} as const;
