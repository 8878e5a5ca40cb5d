import type { TransactionSource, TransactionType } from '@foiquanto/domain/transactions';
import type { IconName } from '../../ui/Icon.tsx';

export const TYPE_NAMES: Record<TransactionType, string> = {
  expense: 'despesa',
  income: 'receita',
  transfer: 'transferência',
};

interface SourceLabel {
  label: string;
  spoken: string;
  icon: IconName;
}

export const SOURCE_LABELS: Record<TransactionSource, SourceLabel> = {
  app: { label: 'App', spoken: 'pelo app', icon: 'phone-portrait-outline' },
  whatsappText: { label: 'WhatsApp', spoken: 'pelo WhatsApp', icon: 'logo-whatsapp' },
  whatsappAudio: {
    label: 'Áudio no WhatsApp',
    spoken: 'por áudio no WhatsApp',
    icon: 'mic-outline',
  },
  receipt: { label: 'Comprovante', spoken: 'por comprovante', icon: 'receipt-outline' },
  openFinance: { label: 'Banco', spoken: 'pelo banco', icon: 'business-outline' },
};
