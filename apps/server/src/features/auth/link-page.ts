import { html } from 'hono/html';

/**
 * Mail apps only make web addresses tappable, so a link lands here and is handed on to the app.
 * Showing the page does not use the link up, since mail scanners open it too.
 */
export function linkPage(appLink: string): ReturnType<typeof html> {
  return html`<!doctype html>
    <html lang="pt-BR">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="referrer" content="no-referrer" />
        <title>Foi Quanto</title>
        <style>
          body {
            max-width: 22rem;
            margin: 25vh auto 0;
            padding: 0 1.5rem;
            background: #3fd8f2;
            color: #04222a;
            font:
              1rem/1.4 system-ui,
              sans-serif;
            text-align: center;
          }
          a {
            display: block;
            margin-top: 2rem;
            padding: 1rem;
            border-radius: 2rem;
            background: #04222a;
            color: #fff;
            font-weight: 600;
            text-decoration: none;
          }
        </style>
      </head>
      <body>
        <h1>Foi Quanto</h1>
        <p>Continue no celular em que o app está instalado.</p>
        <a href="${appLink}">Abrir o app</a>
      </body>
    </html>`;
}
