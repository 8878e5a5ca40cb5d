import { buffer } from 'node:stream/consumers';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { numericDate } from '@foiquanto/domain/day-labels';
import { formatMoney, sumCents } from '@foiquanto/domain/money';
import {
  createSheet,
  startSection,
  writeLine,
  writeRow,
  type Sheet,
  type Table,
} from './pdf-sheet.ts';
import { COLUMN_TITLES, type Report, type ReportRow } from './report.ts';

const TITLE = 'Relatório de receitas e despesas';

const TOTALS: Table = { columns: [{ width: 172 }, { width: 172 }, { width: 171 }] };

const CATEGORIES = {
  titles: ['Categoria', 'Transações', 'Valor'],
  columns: [{ width: 315 }, { width: 70, align: 'right' }, { width: 130, align: 'right' }],
} satisfies Table;

const TRANSACTIONS = {
  titles: COLUMN_TITLES,
  columns: [
    { width: 62 },
    { width: 158 },
    { width: 94 },
    { width: 109 },
    { width: 92, align: 'right' },
  ],
} satisfies Table;

function totalOf(rows: ReportRow[]): number {
  return Math.abs(sumCents(rows.map((row) => row.amountCents)));
}

function writeTotals(sheet: Sheet, incomeCents: number, expenseCents: number): void {
  const figures = [incomeCents, expenseCents, incomeCents - expenseCents];
  startSection(sheet);
  writeRow(sheet, TOTALS, 'note', ['Receitas', 'Despesas', 'Resultado']);
  writeRow(sheet, TOTALS, 'figure', figures.map(formatMoney));
}

function writeCategories(sheet: Sheet, heading: string, rows: ReportRow[]): void {
  if (rows.length === 0) return;
  const groups = [...new Set(rows.map((row) => row.category))]
    .map((name) => ({ name, members: rows.filter((row) => row.category === name) }))
    .sort((a, b) => totalOf(b.members) - totalOf(a.members));
  const cellsOf = (name: string, members: ReportRow[]): string[] => [
    name,
    String(members.length),
    formatMoney(totalOf(members)),
  ];

  startSection(sheet);
  writeLine(sheet, 'heading', heading);
  writeRow(sheet, CATEGORIES, 'titles', CATEGORIES.titles);
  for (const { name, members } of groups) {
    writeRow(sheet, CATEGORIES, 'row', cellsOf(name, members));
  }
  writeRow(sheet, CATEGORIES, 'total', cellsOf('Total', rows));
}

async function writeTransactions(
  sheet: Sheet,
  heading: string,
  note: string,
  rows: ReportRow[],
): Promise<void> {
  if (rows.length === 0) return;
  startSection(sheet);
  writeLine(sheet, 'heading', heading);
  writeLine(sheet, 'note', note);
  writeRow(sheet, TRANSACTIONS, 'titles', TRANSACTIONS.titles);
  for (const { type, date, description, category, account, amountCents } of rows) {
    const cells = [numericDate(date), description, category, account, formatMoney(amountCents)];
    writeRow(sheet, TRANSACTIONS, type === 'transfer' ? 'uncountedRow' : 'row', cells);
    // A year of rows takes seconds to lay out, and chat must keep answering.
    await letOthersRun();
  }
}

export async function writePdf(report: Report): Promise<Uint8Array<ArrayBuffer>> {
  const { owner, scope, period, today, rows } = report;
  const dates = `${numericDate(period.from)} a ${numericDate(period.to)}`;
  const past = rows.filter((row) => row.date <= today);
  const scheduled = rows.filter((row) => row.date > today);
  const income = past.filter((row) => row.type === 'income');
  const expenses = past.filter((row) => row.type === 'expense');

  const sheet = createSheet(TITLE, `Foi Quanto · ${dates}`);
  writeLine(sheet, 'brand', 'Foi Quanto');
  writeLine(sheet, 'title', TITLE);
  writeLine(sheet, 'note', `${dates} · ${scope}`);
  writeLine(sheet, 'note', `Emitido em ${numericDate(today)} para ${owner}`);
  if (rows.length === 0) writeLine(sheet, 'note', 'Nenhuma transação no período.');

  writeTotals(sheet, totalOf(income), totalOf(expenses));
  writeCategories(sheet, 'Receitas por categoria', income);
  writeCategories(sheet, 'Despesas por categoria', expenses);
  await writeTransactions(sheet, 'Transações', 'Transferências não entram nos totais.', past);
  await writeTransactions(sheet, 'Transações futuras', 'Ainda não entram nos totais.', scheduled);

  sheet.end();
  return buffer(sheet);
}
