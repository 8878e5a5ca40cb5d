import type { Day } from '@foiquanto/domain/calendar';
import { z } from 'zod';
import { totalsSchema, transactionFilterSchema } from './transactions.ts';

export const reportQuerySchema = transactionFilterSchema
  .pick({ from: true, to: true, accountId: true, side: true })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'A data final não pode vir antes da inicial.',
  });
export type ReportQuery = z.infer<typeof reportQuerySchema>;
export type ReportFilter = ReportQuery & { from: Day; to: Day };

export const reportFormatSchema = z.object({
  format: z.enum(['xlsx', 'pdf'], 'Escolha o formato: xlsx ou pdf.'),
});
export type ReportFormat = z.infer<typeof reportFormatSchema>['format'];

export const REPORT_MEDIA_TYPES: Record<ReportFormat, string> = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  pdf: 'application/pdf',
};

export function reportFileName({ from, to }: ReportFilter, format: ReportFormat): string {
  return `foi-quanto-${from}-a-${to}.${format}`;
}

export const reportSummarySchema = totalsSchema.extend({
  transactionCount: z.int(),
  /** Those dated after today, which the file lists and no total counts. */
  scheduledCount: z.int(),
});
export type ReportSummary = z.infer<typeof reportSummarySchema>;
