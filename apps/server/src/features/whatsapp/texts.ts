import type { UnreadableKind } from './incoming.ts';

export const HOW_TO_LINK =
  'Oi! Aqui é o Foi Quanto. Este número ainda não está conectado a uma conta, então não anotei nada. Para conectar, abra o app e toque em Mais > WhatsApp.';

export const NUMBER_LOCKED =
  'Não anotei essa mensagem: este número está pausado, porque o plano grátis tem só um. Para voltar a usá-lo, assine o Premium ou remova os outros no app.';

export const NOTICES_STOPPED =
  'Pronto, não mando mais resumos nem alertas para este número. Você continua podendo anotar por aqui.';

export const COULD_NOT_ANSWER =
  'Algo deu errado por aqui e não anotei essa mensagem. Pode mandar de novo?';

export const UNREADABLE_HINTS: Record<UnreadableKind, string> = {
  edit: 'Editar a mensagem não muda o que anotei. Para corrigir, responda à minha confirmação com algo como "era 45".',
  deletion:
    'Apagar a mensagem não apaga o que anotei. Para isso, responda à minha confirmação com "desfazer".',
  document:
    'Não consigo ler esse arquivo, então não anotei nada. Mande uma foto ou um print do comprovante.',
  other: 'Por aqui eu entendo texto, áudio e foto de comprovante. Tente algo como "mercado 85".',
};
