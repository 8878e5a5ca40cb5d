import type { Scene, Stage } from '../scene.ts';

async function orderDinner({ fill, tap }: Stage): Promise<void> {
  await fill('Foi quanto?', '15290');
  await fill('Descrição', 'Sushi');
  await tap('Categoria');
  await tap('Delivery');
  await tap(/^Salvar/);
}

async function chat({ fill, tap, page }: Stage): Promise<void> {
  await fill('Mensagem', 'paguei 150 de luz');
  await tap('Enviar');
  await page.getByText('Despesa anotada').waitFor();
  await fill('Mensagem', 'resumo do mês');
  await tap('Enviar');
}

/** The screens of docs/images/screens.png. The first two record what the rest show. */
export const scenes: Scene[] = [
  { name: 'tour-saved', path: '/transaction/new', act: orderDinner },
  { name: 'tour-chat', path: '/chat', act: chat },
  { name: 'tour-dashboard', path: '/' },
  { name: 'tour-transactions', path: '/transactions' },
  { name: 'tour-budgets', path: '/budgets' },
  { name: 'tour-forecast', path: '/forecast' },
];
