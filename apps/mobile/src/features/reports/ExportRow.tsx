import {
  REPORT_MEDIA_TYPES,
  reportFileName,
  type ReportFilter,
  type ReportFormat,
} from '@foiquanto/contracts/reports';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { withQuery } from '../../services/api.ts';
import { useOnline } from '../../services/online.ts';
import { useServices } from '../../services/services.ts';
import { useApi } from '../../services/signed-in.ts';
import { useAction } from '../../ui/action.ts';
import { Icon } from '../../ui/Icon.tsx';
import { Row, type RowProps } from '../../ui/Row.tsx';
import { useColors } from '../../ui/theme.ts';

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
  const { brandText } = useColors();
  const online = useOnline();

  const share = useAction(async () => {
    const bytes = await api.download(withQuery('/reports', { ...filter, format }));
    const name = reportFileName(filter, format);
    await shareFile({ name, mimeType: REPORT_MEDIA_TYPES[format], bytes });
  });

  return (
    <Row
      {...ROWS[format]}
      look="brand"
      note={online ? ROWS[format].note : 'Precisa de conexão'}
      aria-busy={share.busy}
      accessory={
        share.busy ? (
          <ActivityIndicator color={brandText} />
        ) : (
          <Icon name="share-outline" color="brandText" />
        )
      }
      onPress={share.run}
    />
  );
}
