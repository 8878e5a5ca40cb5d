import PDFDocument from 'pdfkit';
import { printable } from './printable.ts';

// PDF's own fonts: loading an embedded one holds up the server, and triples the time of a long report.
const REGULAR = 'Helvetica';
const BOLD = 'Helvetica-Bold';

const INK = '#0B1D23';
const MUTED = '#4A5E66';
const BRAND = '#00687D';
const HAIRLINE = '#DAE3E6';

const MARGIN = 40;
const CELL_GAP = 8;
/** Helvetica's line has no room above its capitals, so text would sit high in its row. */
const CAP_GAP = 2;
/** An A4 page less its margins, in points. */
const SHEET_WIDTH = 515;

const STYLES = {
  brand: { font: BOLD, size: 10, color: BRAND, padding: 0, ruled: false },
  title: { font: BOLD, size: 20, color: INK, padding: 4, ruled: false },
  figure: { font: BOLD, size: 14, color: INK, padding: 3, ruled: false },
  heading: { font: BOLD, size: 11, color: INK, padding: 3, ruled: false },
  note: { font: REGULAR, size: 9, color: MUTED, padding: 2, ruled: false },
  titles: { font: BOLD, size: 8.5, color: MUTED, padding: 4, ruled: true },
  row: { font: REGULAR, size: 9, color: INK, padding: 4, ruled: true },
  uncountedRow: { font: REGULAR, size: 9, color: MUTED, padding: 4, ruled: true },
  total: { font: BOLD, size: 9, color: INK, padding: 4, ruled: false },
};
type StyleName = keyof typeof STYLES;

interface Column {
  width: number;
  align?: 'right';
}

export interface Table {
  columns: Column[];
  /** Repeated at the top of each page that the table runs on to. */
  titles?: string[];
}

export type Sheet = PDFKit.PDFDocument;

function applyStyle(sheet: Sheet, name: StyleName): void {
  const { font, size, color } = STYLES[name];
  sheet.font(font).fontSize(size).fillColor(color);
}

export function createSheet(title: string, footer: string): Sheet {
  const sheet = new PDFDocument({
    size: 'A4',
    margins: { top: MARGIN, left: MARGIN, right: MARGIN, bottom: 1.5 * MARGIN },
    lang: 'pt-BR',
    info: { Title: title },
    autoFirstPage: false,
  });
  let pageNumber = 0;
  sheet.on('pageAdded', () => {
    pageNumber += 1;
    applyStyle(sheet, 'note');
    const text = `${footer} · Página ${pageNumber}`;
    sheet.text(text, MARGIN, sheet.page.height - MARGIN, { lineBreak: false });
    sheet.y = MARGIN;
  });
  return sheet.addPage();
}

/** Writes one row of cells, which wrap, starting a new page if it does not fit this one. */
export function writeRow(sheet: Sheet, table: Table, style: StyleName, texts: string[]): void {
  const { padding, ruled } = STYLES[style];
  const cells = table.columns.map(({ width, align }, index) => ({
    width,
    text: printable(texts[index] ?? ''),
    options: { align, width: align ? width : width - CELL_GAP },
  }));

  applyStyle(sheet, style);
  const heights = cells.map(({ text, options }) => sheet.heightOfString(text, options));
  const height = Math.max(...heights) + 2 * padding;
  if (sheet.y + height > sheet.page.maxY()) {
    sheet.addPage();
    if (table.titles) writeRow(sheet, table, 'titles', table.titles);
    applyStyle(sheet, style);
  }

  const top = sheet.y;
  let left = MARGIN;
  for (const { text, width, options } of cells) {
    sheet.text(text, left, top + padding + CAP_GAP, options);
    left += width;
  }
  sheet.y = top + height;
  if (ruled) sheet.moveTo(MARGIN, sheet.y).lineTo(left, sheet.y).lineWidth(0.5).stroke(HAIRLINE);
}

export function writeLine(sheet: Sheet, style: StyleName, text: string): void {
  writeRow(sheet, { columns: [{ width: SHEET_WIDTH }] }, style, [text]);
}

/** Leaves a gap, or turns the page where a heading would be left at its foot. */
export function startSection(sheet: Sheet): void {
  sheet.y += MARGIN / 2;
  if (sheet.y + 2 * MARGIN > sheet.page.maxY()) sheet.addPage();
}
