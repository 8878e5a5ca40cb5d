import { codePart, mailPart, messagePart } from './parts.js';

const REFRESH_MS = 400;
const SERVER_GONE = 'Sem resposta do servidor. Confira se o "npm run dev" está rodando.';
const NOT_SENT = 'A mensagem não foi enviada. Confira o número e tente de novo.';

const page = Object.fromEntries(
  [...document.querySelectorAll('[id]')].map((part) => [part.id, part]),
);

let drawn = '';
let quotedId = '';

function quote(message) {
  quotedId = message?.id ?? '';
  page.quote.textContent = message?.text ?? '';
  page.quote.hidden = !message;
  page.text.focus();
}

function tap(button, message) {
  return send({ text: button.title, buttonId: button.id, quotedId: message.id });
}

function draw({ bubbles, mail }) {
  const thread = bubbles.filter((bubble) => bubble.address === page.phone.value);
  const parts = thread.map((message) => {
    const quoted = thread.find((earlier) => earlier.id === message.quotedId);
    return messagePart(message, quoted, { onTap: tap, onQuote: quote });
  });
  page.thread.replaceChildren(...parts);
  page.thread.scrollTop = page.thread.scrollHeight;

  const codes = bubbles.filter((bubble) => bubble.template === 'code');
  page.codes.replaceChildren(...codes.toReversed().map(codePart));
  page.mail.replaceChildren(...mail.toReversed().map(mailPart));
}

async function refresh() {
  const response = await fetch('/state').catch(() => null);
  if (!response?.ok) {
    page.problem.textContent = SERVER_GONE;
    return;
  }
  if (page.problem.textContent === SERVER_GONE) page.problem.textContent = '';

  const state = await response.json();
  page.phone.defaultValue = state.phone;
  // Drawing again would drop a selection, such as a code being copied.
  const view = JSON.stringify([state, page.phone.value]);
  if (view !== drawn) draw(state);
  drawn = view;
}

async function send(fields) {
  const body = new FormData();
  const draft = { phone: page.phone.value, quotedId, ...fields };
  for (const [name, value] of Object.entries(draft)) body.set(name, value);

  const response = await fetch('/messages', { method: 'POST', body }).catch(() => null);
  page.problem.textContent = response?.ok ? '' : NOT_SENT;
  if (response?.ok) quote(null);
  await refresh();
  return response?.ok;
}

page.composer.addEventListener('submit', async (event) => {
  event.preventDefault();
  const text = page.text.value;
  page.text.value = '';
  const wasSent = await send({ text });
  if (!wasSent) page.text.value = text;
});

page.quote.addEventListener('click', () => quote(null));
page.attach.addEventListener('click', () => page.file.click());

page.file.addEventListener('change', async () => {
  const [file] = page.file.files;
  await send({ text: file.name, file });
  page.file.value = '';
});

for (const example of page.examples.querySelectorAll('button')) {
  example.addEventListener('click', () => send({ text: example.textContent }));
}

await refresh();
setInterval(refresh, REFRESH_MS);
