// Plain JavaScript, since a worker thread loads its file with no TypeScript step.
import { parentPort, workerData } from 'node:worker_threads';
import writeXlsxFile from 'write-excel-file/node';

const { titles, rows } = workerData;

const header = titles.map((value) => ({ value, fontWeight: 'bold' }));

const body = rows.map(({ date, description, category, account, amountCents }) => [
  { value: new Date(date), format: 'dd/mm/yyyy' },
  description,
  category,
  account,
  { value: amountCents / 100, format: '"R$" #,##0.00' },
]);

const options = {
  sheet: 'Transações',
  stickyRowsCount: 1,
  columns: [12, 42, 22, 30, 20].map((width) => ({ width })),
};

parentPort.postMessage(await writeXlsxFile([header, ...body], options).toBuffer());
