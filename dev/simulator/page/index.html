<!doctype html>
<html lang="pt-BR">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Simulador de WhatsApp · Foi Quanto</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="page.css" />
    <link rel="stylesheet" href="chat.css" />
    <script type="module" src="main.js"></script>
  </head>
  <body>
    <main class="chat">
      <header>
        <span class="mark" aria-hidden="true">?</span>
        <div>
          <h1>Foi Quanto</h1>
          <p>Simulador de WhatsApp</p>
        </div>
      </header>
      <div id="thread" role="log" aria-label="Conversa"></div>
      <section id="examples">
        <h2>Foi quanto?</h2>
        <p>Escreva como você escreveria para um amigo.</p>
        <button type="button">paguei 150 de luz</button>
        <button type="button">tênis 360 em 3x no cartão</button>
        <button type="button">quanto gastei essa semana?</button>
      </section>
      <p id="problem" role="alert"></p>
      <button id="quote" type="button" title="Deixar de citar" hidden></button>
      <form id="composer">
        <input
          id="text"
          aria-label="Mensagem"
          placeholder="Ex.: almoço 32 no Pix"
          autocomplete="off"
          required
          autofocus
        />
        <input id="file" type="file" accept="image/*,audio/*" hidden />
        <button id="attach" type="button" title="Enviar foto de comprovante ou áudio">
          Anexar
        </button>
        <button class="main">Enviar</button>
      </form>
    </main>

    <aside>
      <section>
        <h2><label for="phone">Seu número</label></h2>
        <input
          id="phone"
          type="tel"
          form="composer"
          pattern="\+[1-9]\d{7,14}"
          title="Com país e DDD, como +5511912345678"
          required
        />
        <p>
          Começa no número da conta de teste. Troque por outro para ver o que recebe quem ainda não
          conectou o seu. Cada mensagem chega assinada ao webhook de verdade.
        </p>
      </section>
      <section>
        <h2>Códigos</h2>
        <ul
          id="codes"
          data-empty="No app, toque em Mais > WhatsApp e conecte um número. O código aparece aqui."
        ></ul>
      </section>
      <section>
        <h2>E-mails</h2>
        <ul
          id="mail"
          data-empty="Crie uma conta ou peça um link de acesso no app. O e-mail aparece aqui."
        ></ul>
      </section>
    </aside>
  </body>
</html>
