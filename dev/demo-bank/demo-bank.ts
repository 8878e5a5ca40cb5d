import type { Clock } from '@foiquanto/domain/time';
import type { BankGateway } from '@foiquanto/server/features/bank/gateway';
import { createFakeBank } from '@foiquanto/test/fakes/bank';
import { Hono } from 'hono';
import { answeredPage, consentPage } from './pages.ts';
import { addSampleStatements } from './statements.ts';

export interface DemoBank {
  gateway: BankGateway;
  /** The bank's consent page, which the phone opens at `publicUrl`. */
  routes: Hono;
}

export function createDemoBank(clock: Clock, publicUrl: string): DemoBank {
  const bank = createFakeBank(clock);
  const returnUrls = new Map<string, string>();
  addSampleStatements(bank, clock);

  const gateway: BankGateway = {
    ...bank,
    async startConsent(institutionId, returnUrl) {
      const { id } = await bank.startConsent(institutionId, returnUrl);
      returnUrls.set(id, returnUrl);
      return { id, url: `${publicUrl}/demo-bank/consents/${id}` };
    },
  };

  const routes = new Hono()
    .get('/demo-bank/consents/:id', (c) => c.html(consentPage()))
    .post('/demo-bank/consents/:id', async (c) => {
      const returnUrl = returnUrls.get(c.req.param('id'));
      if (!returnUrl) return c.text('Esse pedido de autorização não existe mais.', 404);
      const isAuthorised = (await c.req.parseBody()).answer === 'authorise';
      bank.setConsent(isAuthorised ? 'authorised' : 'refused', c.req.param('id'));
      return c.html(answeredPage(isAuthorised, returnUrl));
    });

  return { gateway, routes };
}
