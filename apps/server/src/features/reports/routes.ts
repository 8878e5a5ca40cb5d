import {
  REPORT_MEDIA_TYPES,
  reportFileName,
  reportFormatSchema,
  reportQuerySchema,
} from '@foiquanto/contracts/reports';
import { Hono } from 'hono';
import pLimit from 'p-limit';
import type { Context } from '../../context.ts';
import { readQuery } from '../../http/request.ts';
import { createTurns } from '../../turns.ts';
import type { SignedIn } from '../auth/guard.ts';
import { writePdf } from './pdf.ts';
import { withPeriod } from './period.ts';
import { buildReport } from './report.ts';
import { summarize } from './summary.ts';
import { writeXlsx } from './xlsx.ts';

const WRITERS = { xlsx: writeXlsx, pdf: writePdf };
/** Each holds its whole report in memory. */
const EXPORTS_AT_ONCE = 2;

export function reportRoutes(ctx: Context): Hono<SignedIn> {
  const whenFree = pLimit(EXPORTS_AT_ONCE);
  // A user's exports take turns, so that nobody can take every place.
  const inTurn = createTurns();

  return new Hono<SignedIn>()
    .get('/reports/summary', (c) => {
      const filter = withPeriod(ctx, c.var.user, readQuery(c.req, reportQuerySchema));
      return c.json(summarize(ctx, c.var.user, filter));
    })
    .get('/reports', async (c) => {
      const { user } = c.var;
      const { format } = readQuery(c.req, reportFormatSchema);
      const filter = withPeriod(ctx, user, readQuery(c.req, reportQuerySchema));
      const file = await inTurn(user.id, () =>
        whenFree(() => buildReport(ctx, user, filter).then(WRITERS[format])),
      );
      return c.body(file, 200, {
        'content-type': REPORT_MEDIA_TYPES[format],
        'content-disposition': `attachment; filename="${reportFileName(filter, format)}"`,
      });
    });
}
