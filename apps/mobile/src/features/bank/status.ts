import type { Connection, ConnectionStage } from '@foiquanto/contracts/bank';
import type { Emblem } from '../../ui/Tile.tsx';

export interface NextStep {
  label: string;
  action: 'authorise' | 'sync' | 'reconnect';
}

/** A connection's stage, in the user's words. */
interface Status extends Required<Emblem> {
  title: string;
  message: string;
  next?: NextStep;
}

const RECONNECT: NextStep = { label: 'Conectar de novo', action: 'reconnect' };

const STATUSES: Record<ConnectionStage | 'paused', Status> = {
  awaitingConsent: {
    icon: 'time',
    look: 'caution',
    title: 'Aguardando autorização',
    message: 'Assim que você autorizar no banco, suas contas aparecem aqui.',
    next: { label: 'Abrir o banco', action: 'authorise' },
  },
  awaitingTakeovers: {
    icon: 'git-merge',
    look: 'caution',
    title: 'Falta conferir as contas',
    message: 'Se você já anota alguma dessas contas, junte as duas para nada contar em dobro.',
  },
  syncing: {
    icon: 'sync',
    look: 'brand',
    title: 'Buscando transações',
    message: 'Os últimos 12 meses estão chegando. Pode usar o app enquanto isso.',
  },
  synced: {
    icon: 'checkmark-circle',
    look: 'gain',
    title: 'Conectado',
    message: 'Saldos e transações são atualizados pelo menos a cada 6 horas.',
  },
  syncFailed: {
    icon: 'alert-circle',
    look: 'danger',
    title: 'Não deu para atualizar',
    message: 'Seus dados continuam aqui. Tentamos de novo a cada hora.',
    next: { label: 'Tentar agora', action: 'sync' },
  },
  consentRefused: {
    icon: 'close-circle',
    look: 'danger',
    title: 'Acesso não autorizado',
    message: 'O pedido foi recusado ou passou do prazo, e nada foi importado.',
    next: RECONNECT,
  },
  noNewAccounts: {
    icon: 'information-circle',
    look: 'neutral',
    title: 'Nenhuma conta nova',
    message: 'O banco não enviou contas além das que já estão conectadas.',
  },
  consentEnded: {
    icon: 'hourglass',
    look: 'caution',
    title: 'Autorização encerrada',
    message: 'Suas contas ficam como manuais até você conectar de novo.',
    next: RECONNECT,
  },
  paused: {
    icon: 'lock-closed',
    look: 'neutral',
    title: 'Pausado no plano grátis',
    message: 'As contas deste banco ficam somente para leitura e não são atualizadas.',
    next: { label: 'Voltar a atualizar', action: 'sync' },
  },
};

export function statusOf({ stage, paused }: Connection): Status {
  return STATUSES[paused ? 'paused' : stage];
}
