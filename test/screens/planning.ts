import { DAY_MS } from '@foiquanto/domain/time';
import {
  fill,
  launch,
  openApp,
  pick,
  see,
  seeNo,
  setUpPhone,
  startServer,
  tap,
} from '@foiquanto/test/app';
import { cleanupAsync, screen, waitFor } from '@testing-library/react-native';

const DENTIST = { title: 'Dentista', startsAt: '2027-01-22T15:00:00-03:00' };

async function signUp(options = {}) {
  const server = await startServer();
  const user = await server.addUser(options);
  return { server, user, phone: await setUpPhone(server, user) };
}

test('adding to a goal lowers its suggested contribution', async () => {
  const { phone } = await signUp();
  await launch(phone, '/planning');
  await tap('Metas');
  await tap('Criar meta');
  await fill('Quanto quer juntar?', '600000');
  await fill('Nome', 'Viagem');
  await pick('Prazo', '2027-07-14');
  await tap('Salvar');
  await see('Sugestão: R$ 1.000,00 por mês');

  await tap('Guardar para Viagem');
  await fill('Quanto você guardou?', '120000');
  await tap('Salvar');

  await see('Sugestão: R$ 800,00 por mês');
});

test('an edited scenario keeps its direction', async () => {
  const { server, user } = await signUp();
  await server.clock.advance(30 * DAY_MS);
  await user.post('/scenarios', {
    name: 'Freela',
    monthlyDeltaCents: 100,
    startMonth: '2027-02',
    months: 6,
  });
  await openApp(server, user, '/forecast');

  await tap('Freela');
  await fill('Quanto por mês?', '30000');
  await tap('Salvar');

  await screen.findByLabelText('Saldo em 30 dias: 0 reais. Com cenários: 300 reais');
});

test('a tapped alert opens its budget and leaves the dashboard', async () => {
  const { user, phone } = await signUp();
  await user.post('/budgets', { categoryId: 'food', limitCents: 4000 });
  await user.record({ amountCents: 5000 });
  await launch(phone);

  await tap(/Alimentação acima do limite/);
  await see('R$ 50,00 de R$ 40,00');
  await tap('Voltar');

  await see('Saldo total');
  await seeNo('Alimentação acima do limite');
});

test('a first transaction shows as XP, streak and achievement', async () => {
  const { user, phone } = await signUp();
  await user.record();

  await launch(phone, '/rewards');

  await see('+10 XP');
  await see('1 dia seguido');
  await screen.findByLabelText(/^Primeiro passo, conquistada/);
});

describe('the calendar', () => {
  test("an appointment added from a day's sheet is in the user's time zone", async () => {
    const { user, phone } = await signUp({ timezone: 'America/Manaus' });
    await user.record();
    await launch(phone, '/calendar');

    await tap('hoje, com gasto');
    await see('Almoço');
    await tap('Adicionar compromisso');
    await fill('Título', 'Dentista');
    await pick('Hora', '23:30');
    await tap('Salvar');

    await screen.findByLabelText('hoje, com gasto, com compromisso');
    expect((await user.get('/appointments')).items).toMatchObject([
      { startsAt: '2027-01-15T03:30:00.000Z' },
    ]);
  });

  test('a deleted appointment leaves the month', async () => {
    const { user, phone } = await signUp();
    await user.post('/appointments', DENTIST);
    await launch(phone, '/calendar');

    await tap('Dentista');
    await tap('Excluir');
    await see('Excluir compromisso?');
    await tap('Excluir');

    await screen.findByLabelText('sexta, 22 de janeiro');
  });

  test("the phone's own appointments show once permitted", async () => {
    const { phone } = await signUp();
    phone.calendar.add({ ...DENTIST, id: '1', wholeDay: null });
    await launch(phone, '/calendar');
    await screen.findByLabelText('sexta, 22 de janeiro');

    await tap('Mostrar a agenda do celular');

    await see('Sexta, 22 de janeiro · 15h · Agenda do celular');
  });
});

describe('notifications', () => {
  async function withNotificationsOn() {
    const { user, phone } = await signUp();
    await user.post('/appointments', DENTIST);
    await launch(phone, '/alerts');
    await tap('Ativar notificações');
    await waitFor(() => expect(phone.notifications.scheduled()).toHaveLength(2));
    return { user, notifications: phone.notifications };
  }

  test('a reminder and the daily summary stay scheduled when the app closes', async () => {
    const { notifications } = await withNotificationsOn();

    await cleanupAsync();

    expect(notifications.scheduled()).toMatchObject([
      { title: 'Dentista', at: new Date('2027-01-22T14:30:00-03:00') },
      { title: 'Seu resumo do dia', at: new Date('2027-01-14T08:00:00-03:00'), daily: true },
    ]);
  });

  test('a tapped reminder opens its day', async () => {
    const { notifications } = await withNotificationsOn();

    notifications.open(notifications.scheduled()[0]);

    await see('Sexta, 22 de janeiro');
  });

  test('a new alert is shown at once', async () => {
    const { user, notifications } = await withNotificationsOn();
    await user.post('/budgets', { categoryId: 'food', limitCents: 5000 });
    await see(/^0% usado/);

    await user.record({ amountCents: 5000 });

    await waitFor(() =>
      expect(notifications.shown()).toMatchObject([{ title: 'Alimentação no limite' }]),
    );
  });

  test('none is left when the session ends', async () => {
    const { user, notifications } = await withNotificationsOn();

    await user.post('/auth/signout');

    await waitFor(() => expect(notifications.scheduled()).toEqual([]));
  });

  test('once denied, the offer leads to the system settings', async () => {
    const { phone } = await signUp();
    phone.notifications.deny();
    await launch(phone, '/alerts');

    await tap('Ativar notificações');

    await waitFor(() => expect(phone.systemSettings.opened).toBe(true));
  });
});
