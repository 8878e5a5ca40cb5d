import type { Mail } from './mailer.ts';

export interface Link {
  url: string;
  minutes: number;
}

const IF_NOT_YOU = 'Se não foi você quem pediu, é só ignorar este e-mail.';

function linkParagraphs({ url, minutes }: Link): string {
  return `${url}\n\nO link vale por ${minutes} minutos e funciona uma vez só. ${IF_NOT_YOU}`;
}

export function confirmationMail(to: string, link: Link): Mail {
  const opening =
    'Sua conta está pronta! Para confirmar seu e-mail, abra este link no celular em que você a criou:';
  return {
    to,
    subject: 'Confirme seu e-mail no Foi Quanto',
    text: `${opening}\n\n${linkParagraphs(link)}`,
  };
}

export function signInMail(to: string, link: Link): Mail {
  const opening =
    'Para entrar, abra este link no celular. Se você esqueceu a senha, crie outra logo depois, em Ajustes.';
  return {
    to,
    subject: 'Seu link para entrar no Foi Quanto',
    text: `${opening}\n\n${linkParagraphs(link)}`,
  };
}

export function noAccountMail(to: string): Mail {
  const opening =
    'Pediram um link para entrar, mas não existe conta com este e-mail. Tente outro endereço ou crie sua conta no app.';
  return {
    to,
    subject: 'Este e-mail não tem conta no Foi Quanto',
    text: `${opening}\n\n${IF_NOT_YOU}`,
  };
}
