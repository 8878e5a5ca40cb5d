import { centred, priced, strong, type Row } from '../../../bench/receipts/layout.ts';
import { photograph, TYPICAL_SHOT } from '../../../bench/receipts/photograph.ts';
import type { Scene, Stage } from '../scene.ts';

const path = '/transaction/new';
const OCR_TIMEOUT_MS = 60_000;

const NEVER_ANSWER = 'window.fetch = () => new Promise(() => {}); null';

const COUPON: Row[] = [
  ...centred('SUPERMERCADO BOA COMPRA LTDA', 'Nota Fiscal de Consumidor Eletrônica', ''),
  priced('ARROZ INTEGRAL', 2890),
  priced('CAFE TORRADO E MOIDO EXTRA FORTE A VACUO', 4300),
  priced('QUEIJO MINAS', 1550),
  strong(priced('Valor a Pagar R$', 8740)),
  priced('Dinheiro', 10000),
  priced('Troco', 1260),
];

async function scanCoupon({ page, tap }: Stage): Promise<void> {
  const photo = await photograph(COUPON, TYPICAL_SHOT);
  await page.evaluate(`phone.camera.gallery.photo = new Uint8Array([${photo.join()}]); null`);
  await tap('Ler comprovante');
  await tap('Escolher da galeria');
  await page.getByText('Ver foto').waitFor({ timeout: OCR_TIMEOUT_MS });
}

async function showItems(stage: Stage): Promise<void> {
  await scanCoupon(stage);
  await stage.scrollTo('Queijo Minas');
}

async function showPhoto(stage: Stage): Promise<void> {
  await scanCoupon(stage);
  await stage.tap('Ver foto');
}

function sheetScene(name: string, taps: string[], phoneScript = ''): Scene {
  async function act({ page, tap }: Stage): Promise<void> {
    await page.evaluate(phoneScript);
    for (const label of taps) await tap(label);
  }
  return { name, path, act };
}

export const scenes: Scene[] = [
  sheetScene('capture-camera', ['Ler comprovante']),
  sheetScene('capture-denied', ['Ler comprovante'], 'phone.camera.deny()'),
  sheetScene('capture-progress', ['Ler comprovante', 'Tirar foto'], NEVER_ANSWER),
  sheetScene('capture-offline', ['Ler comprovante'], 'phone.network.setOnline(false)'),
  sheetScene('capture-recording', ['Ditar']),
  sheetScene('capture-dictated', ['Ditar', 'Concluir']),
  { name: 'capture-scanned', path, act: scanCoupon },
  { name: 'capture-items', path, act: showItems },
  { name: 'capture-photo', path, act: showPhoto },
];
