import type { PrivacyNotice } from '@foiquanto/contracts/privacy';
import type { Config } from '../../context.ts';

/** Each consent names the text that it was given to, so this changes whenever the text does. */
export const NOTICE_VERSION = '2027-01-07';

const SECTIONS = [
  {
    title: 'O que guardamos',
    text:
      'Seu e-mail e o que você anota: contas, transações, orçamentos, metas, compromissos, ' +
      'conversas, comprovantes e pedidos de suporte. Também os números de WhatsApp, bancos e ' +
      'assinaturas que você vincular, e a hora e o endereço IP de cada entrada no app.',
  },
  {
    title: 'Para que usamos',
    text:
      'Só para prestar o serviço: registrar, somar, prever e avisar. Não vendemos seus dados nem ' +
      'os usamos para anúncios. Eles ficam criptografados (AES-256) no servidor e no seu celular.',
  },
  {
    title: 'Quem mais recebe',
    text:
      'A Meta, se você usar o WhatsApp. Seu banco e o agregador de Open Finance, se você conectar ' +
      'uma conta. A Apple ou o Google, se você assinar. E o serviço que entrega nossos e-mails. ' +
      'Textos, áudios e fotos são lidos nos nossos próprios servidores.',
  },
  {
    title: 'Por quanto tempo',
    text:
      'Conversas ficam por 90 dias, e áudios só até serem transcritos. O resto fica até você ' +
      'excluir sua conta: aí apagamos tudo na hora, e as cópias de segurança somem em até 30 dias. ' +
      'Só os registros de entrada ficam por 6 meses, como exige o Marco Civil da Internet.',
  },
  {
    title: 'Seus direitos',
    text:
      'Pela LGPD, você pode ver, corrigir, levar e apagar seus dados. Em Ajustes você exporta tudo ' +
      'ou exclui a conta. Para retirar um consentimento, desconecte o banco ou mande "parar" no ' +
      'WhatsApp. Você também pode reclamar à ANPD.',
  },
];

export function privacyNotice({ name, email }: Config['controller']): PrivacyNotice {
  const contact = email ? `escreva para ${email}` : 'fale com o suporte, em Ajustes';
  const controller = {
    title: 'Quem responde pelos seus dados',
    text: `${name}. Para qualquer pedido sobre eles, ${contact}.`,
  };
  return { version: NOTICE_VERSION, sections: [...SECTIONS, controller] };
}
