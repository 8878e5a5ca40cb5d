import { html } from 'hono/html';

type Markup = ReturnType<typeof html>;

function page(content: Markup): Markup {
  return html`<!doctype html>
    <html lang="pt-BR">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>Banco Demo</title>
      <style>
        body {
          max-width: 420px;
          margin: 0 auto;
          padding: 24px;
          font: 16px/1.45 system-ui;
          color: #1c1b33;
          background: #f6f5fb;
        }
        aside {
          padding: 12px 16px;
          border-radius: 12px;
          color: #6b4000;
          background: #fcefd6;
        }
        h1 {
          margin-top: 32px;
          font-size: 26px;
          line-height: 1.2;
        }
        button,
        a {
          display: block;
          box-sizing: border-box;
          width: 100%;
          margin-top: 12px;
          padding: 15px;
          border: 0;
          border-radius: 12px;
          font: 600 16px system-ui;
          text-align: center;
          text-decoration: none;
          color: #fff;
          background: #3f37a8;
        }
        button[value='refuse'] {
          color: #3f37a8;
          background: #e6e4f6;
        }
      </style>
      <aside><b>Banco Demo.</b> Este banco não existe, e todos os seus dados são fictícios.</aside>
      ${content}
    </html>`;
}

export function consentPage(): Markup {
  return page(html`
    <h1>Compartilhar seus dados com o Foi Quanto?</h1>
    <p>O app poderá ler saldos e transações da conta corrente, do cartão e da corretora.</p>
    <form method="post">
      <button name="answer" value="authorise">Autorizar</button>
      <button name="answer" value="refuse">Recusar</button>
    </form>
  `);
}

// A link rather than a redirect, since Expo Go on Android does not own the app's scheme.
export function answeredPage(isAuthorised: boolean, returnUrl: string): Markup {
  return page(html`
    <h1>${isAuthorised ? 'Acesso autorizado' : 'Acesso recusado'}</h1>
    <p>Volte ao app ou feche esta janela.</p>
    <a href="${returnUrl}">Voltar ao Foi Quanto</a>
  `);
}
