import PDFDocument from 'pdfkit';
import { expect, onTestFinished, test, vi } from 'vitest';
import { writePdf } from './pdf.ts';
import type { ReportRow } from './report.ts';

const LUNCH: ReportRow = {
  type: 'expense',
  date: '2027-01-10',
  description: 'Almoço',
  category: 'Alimentação',
  account: 'Corrente',
  amountCents: -5000,
};

/** All that is drawn on the pages, in order, with a bar between two texts. */
async function printed(rows: ReportRow[]) {
  const drawText = vi.spyOn(PDFDocument.prototype, 'text');
  onTestFinished(() => drawText.mockRestore());
  const period = { from: '2027-01-01', to: '2027-01-31' };
  await writePdf({ owner: 'a@example.com', scope: 'Corrente', period, today: '2027-01-14', rows });
  const texts = drawText.mock.calls.map(([text]) => text);
  return texts.join(' | ').replaceAll('\u00a0', ' ');
}

test('the totals leave out transfers and later transactions', async () => {
  const text = await printed([
    LUNCH,
    { ...LUNCH, type: 'income', amountCents: 2000 },
    { ...LUNCH, type: 'transfer', amountCents: 70000 },
    { ...LUNCH, date: '2027-01-20' },
  ]);

  expect(text).toContain('Receitas | Despesas | Resultado | R$ 20,00 | R$ 50,00 | -R$ 30,00');
});

test('categories are summed, largest first', async () => {
  const text = await printed([{ ...LUNCH, category: 'Lazer' }, LUNCH, LUNCH]);

  expect(text).toContain(
    'Alimentação | 2 | R$ 100,00 | Lazer | 1 | R$ 50,00 | Total | 3 | R$ 150,00',
  );
});

test('each further page starts with the column titles', async () => {
  const text = await printed(Array(60).fill(LUNCH));

  expect(text).toContain('Página 2 | Data | Descrição | Categoria | Conta | Valor | 10/01/2027');
});
