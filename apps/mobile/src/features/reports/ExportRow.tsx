import {
  REPORT_MEDIA_TYPES,
  reportFileName,
  type ReportFilter,
  type ReportFormat,
} from '@foiquanto/contracts/reports';
import type { ReactNode } from 'react';
import { withQuery } from '../../services/api.ts';
import { useOnline } from '../../services/online.ts';
import { useServices } from '../../services/services.ts';
import { useApi } from '../../services/signed-in.ts';
import { ActionRow } from '../../ui/ActionRow.tsx';
import { Icon } from '../../ui/Icon.tsx';
import type { RowProps } from '../../ui/Row.tsx';

const ROWS: Record<ReportFormat, RowProps> = {
  xlsx: { icon: 'grid', title: 'Planilha do Excel', note: 'Uma linha por transação' },
  pdf: { icon: 'document-text', title: 'Documento PDF', note: 'Totais, categorias e transações' },
};

interface ExportRowProps {
  format: ReportFormat;
  filter: ReportFilter;
}

export function ExportRow({ format, filter }: ExportRowProps): ReactNode {
  const api = useApi();
  const { shareFile } = useServices();
  const online = useOnline();

  async function share(): Promise<void> {
    const bytes = await api.download(withQuery('/reports', { ...filter, format }));
    const name = reportFileName(filter, format);
    await shareFile({ name, mimeType: REPORT_MEDIA_TYPES[format], bytes });
  }

  return (
    <ActionRow
      {...ROWS[format]}
      look="brand"
      note={online ? ROWS[format].note : 'Precisa de conexão'}
      accessory={<Icon name="share-outline" color="brandText" />}
      work={share}
    />
  );
}
