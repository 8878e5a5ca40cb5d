import type { Scene, Stage } from '../scene.ts';

function offline(name: string, path: string): Scene {
  return { name: `offline-${name}`, path, act: ({ goOffline }) => goOffline() };
}

function unavailable(name: string, path: string, act?: Scene['act']): Scene {
  const services: Scene['services'] = () => ({
    whatsapp: null,
    speech: null,
    bank: null,
    stores: null,
  });
  return { name: `unavailable-${name}`, path, user: 'free', services, act };
}

/** Opens a screen that has no data yet, once every request gets this reply. */
function unanswered(name: string, reply: string): Scene {
  async function act({ page, tap }: Stage): Promise<void> {
    await page.evaluate(`window.fetch = async () => ${reply}; null`);
    await tap('Conquistas');
  }
  return { name, path: '/more', act };
}

export const scenes: Scene[] = [
  offline('dashboard', '/'),
  offline('reports', '/reports'),
  offline('bank', '/bank/new'),
  unavailable('whatsapp', '/whatsapp'),
  unavailable('bank', '/accounts'),
  unavailable('billing', '/billing'),
  unavailable('dictation', '/transaction/new', ({ tap }) => tap('Ditar')),
  unanswered('loading', 'new Promise(() => {})'),
  unanswered('failed', 'new Response(null, { status: 500 })'),
];
