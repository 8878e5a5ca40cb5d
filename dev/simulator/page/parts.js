const TEMPLATE_LABELS = {
  code: 'Código de verificação',
  reply: 'Resposta fora das 24 horas',
  summary: 'Resumo diário',
  alert: 'Alerta',
};

/** Children that are strings become text, never markup. */
function element(tag, properties, ...children) {
  const created = Object.assign(document.createElement(tag), properties);
  created.append(...children);
  return created;
}

function button(className, label, onclick) {
  return element('button', { type: 'button', className, onclick }, label);
}

export function messagePart(message, quoted, { onTap, onQuote }) {
  const bubble = element('p', { className: 'bubble' }, message.text);
  if (quoted) bubble.prepend(element('q', {}, quoted.text));
  if (message.template) bubble.prepend(element('small', {}, TEMPLATE_LABELS[message.template]));

  if (message.author === 'user') return element('article', { className: 'user' }, bubble);

  const quote = button('quote', '↩', () => onQuote(message));
  Object.assign(quote, { title: 'Responder', ariaLabel: 'Responder' });
  const choices = (message.buttons ?? []).map((choice) =>
    button('choice', choice.title, () => onTap(choice, message)),
  );
  const footer = element('footer', {}, ...choices);
  return element('article', {}, element('div', { className: 'line' }, bubble, quote), footer);
}

export function codePart({ text, address }) {
  return element(
    'li',
    { className: 'code' },
    element('strong', {}, text),
    element('p', {}, address),
  );
}

export function mailPart({ to, subject, text }) {
  return element(
    'li',
    {},
    element('strong', {}, subject),
    element('p', {}, `Para ${to}`),
    element('pre', {}, text),
  );
}
