import type { Connection } from '@foiquanto/contracts/bank';
import { updateUser } from '@foiquanto/server/features/users/users';
import type { Services } from '@foiquanto/server/services';
import { DEMO_INSTITUTION } from '../../../test/fakes/bank.ts';
import type { TestUser } from '../../../test/support/user.ts';
import type { Scene } from '../scene.ts';

const LONG_NAME = 'Cooperativa de Crédito, Poupança e Investimento do Vale do Jequitinhonha';

function withLongNames({ bank }: Services): Partial<Services> {
  const institutions = [
    { ...DEMO_INSTITUTION, name: LONG_NAME },
    { id: 'other', name: 'Distribuidora de Títulos e Valores Mobiliários do Cerrado S.A.' },
  ];
  return { bank: bank && { ...bank, listInstitutions: () => Promise.resolve(institutions) } };
}

async function answerConsent(user: TestUser, answer: 'authorise' | 'refuse'): Promise<Connection> {
  const institutionId = DEMO_INSTITUTION.id;
  const { id, consentUrl } = await user.post<Connection>('/connections', { institutionId });
  const form = new FormData();
  form.set('answer', answer);
  await user.post(new URL(consentUrl).pathname, form);
  return user.post(`/connections/${id}/sync`);
}

async function connect(user: TestUser): Promise<void> {
  const { id } = await answerConsent(user, 'authorise');
  const takeovers = [{ externalId: 'checking', accountId: user.accountId }];
  await user.post(`/connections/${id}/accounts`, { takeovers });
}

function connectionScene(name: string, prepare: Scene['prepare']): Scene {
  const act: Scene['act'] = ({ tap }) => tap(DEMO_INSTITUTION.name);
  return { name, path: '/accounts', user: 'trial', prepare, act };
}

const LONG = {
  path: '/accounts',
  user: 'trial',
  services: withLongNames,
  prepare: connect,
} as const;

export const scenes: Scene[] = [
  { name: 'bank-institutions', path: '/bank/new', user: 'trial' },
  { name: 'bank-accounts', path: '/accounts', user: 'trial', prepare: connect },
  { name: 'bank-institutions-long', path: '/bank/new', user: 'trial', services: withLongNames },
  { ...LONG, name: 'bank-accounts-long', act: ({ scrollTo }) => scrollTo('Conectar banco') },
  { ...LONG, name: 'bank-connected-long', act: ({ tap }) => tap(LONG_NAME) },
  connectionScene('bank-connected', connect),
  connectionScene('bank-refused', (user) => answerConsent(user, 'refuse')),
  connectionScene('bank-takeovers', async (user) => {
    await user.post('/accounts', { name: 'Cartão', type: 'card' });
    await answerConsent(user, 'authorise');
  }),
  connectionScene('bank-paused', async (user, ctx) => {
    await connect(user);
    updateUser(ctx, user.id, { trialEndsAt: ctx.clock.now() });
  }),
];
