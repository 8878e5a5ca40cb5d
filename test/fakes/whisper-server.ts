import { Hono } from 'hono';

export interface WhisperMockOptions {
  /** What the model hears. A segment that starts a word starts with a space. */
  segments: string[];
  /** Whether the server was started with `--convert`. */
  convert?: boolean;
}

async function isWav(file: File): Promise<boolean> {
  return (await file.slice(0, 4).text()) === 'RIFF';
}

/**
 * Answers as whisper.cpp's examples/server/server.cpp does at commit c331e9ca3.
 * It decodes nothing: a WAV file stands for sound audio, and any other for a broken file.
 */
export function whisperMock({ segments, convert = true }: WhisperMockOptions): Hono {
  return new Hono()
    .post('/inference', async (c) => {
      const { file, language = 'en', response_format: format } = await c.req.parseBody();
      // The server's error handler replaces the body of every 400 with this plain text.
      if (!(file instanceof File)) return c.text('Invalid request', 400);
      if (!(await isWav(file))) {
        return convert
          ? c.json({ error: 'FFmpeg conversion failed.' }, 500)
          : c.text('Invalid request', 400);
      }

      const heard = language === 'pt' ? segments : [' (speaking in foreign language)'];
      const text = heard.map((segment) => `${segment}\n`).join('');
      return format === 'text' ? c.html(text) : c.json({ text });
    })
    .notFound((c) => c.text(`File Not Found (${c.req.path})`, 404));
}
