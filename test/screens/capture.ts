import { LIMITS } from '@foiquanto/domain/limits';
import { fill, openApp, see, seeNo, startServer, tap } from '@foiquanto/test/app';
import { screen } from '@testing-library/react-native';

async function open(path = '/transaction/new', services = {}) {
  const server = await startServer({ services });
  const user = await server.addUser();
  const phone = await openApp(server, user, path);
  const saved = async () => (await user.get('/transactions')).items;
  return { server, phone, saved };
}

test('an illegible receipt asks for the total and keeps what was typed', async () => {
  const { server } = await open();
  await server.fakes.ocr.willRead('');
  await fill('Descrição', 'Feira');

  await tap('Ler comprovante');
  await tap('Tirar foto');

  await see(/Não consegui ler o total/);
  await screen.findByDisplayValue('Feira');
});

test('a file that the server refuses gives the reason and another try', async () => {
  const { phone } = await open();
  phone.camera.gallery.photo = new Uint8Array(8);

  await tap('Ler comprovante');
  await tap('Escolher da galeria');
  await see(/Não consegui abrir essa imagem/);
  await tap('Tentar de novo');
  await tap('Tirar foto');

  await see('Confira antes de salvar');
});

test.each([
  ['camera', 'Ler comprovante', 'Sem acesso à câmera'],
  ['recorder', 'Ditar', 'Sem acesso ao microfone'],
] as const)('a denied %s offers the settings and typing', async (device, chip, reason) => {
  const { phone } = await open();
  phone[device].deny();

  await tap(chip);
  await see(reason);
  await tap('Abrir ajustes');
  await tap('Digitar');

  await seeNo(reason);
  expect(phone.systemSettings.opened).toBe(true);
});

test('a dictation shows its transcript and fills the form', async () => {
  const { server, saved } = await open();
  await server.fakes.speech.willHear('Paguei 150 de luz.');

  await tap('Ditar');
  await tap('Concluir');

  await see('“Paguei 150 de luz.”');
  await screen.findByDisplayValue(/150,00/);
  await see('Contas da casa');
  expect(await saved()).toEqual([]);
});

test('a receipt scanned in the chat waits in the form', async () => {
  const { saved } = await open('/chat');

  await tap('Ler comprovante');
  await tap('Tirar foto');

  await see('Confirmar');
  await screen.findByDisplayValue(/87,40/);
  expect(await saved()).toEqual([]);
});

test('a dictation in the chat lands in the composer', async () => {
  const { server } = await open('/chat');
  await server.fakes.speech.willHear('Paguei 150 de luz.');

  await tap('Ditar');
  await tap('Concluir');

  await screen.findByDisplayValue('Paguei 150 de luz.');
});

test('a recording ends by itself before two minutes', async () => {
  const { server } = await open();
  await tap('Ditar');
  await see('Pode falar');

  await server.clock.advance((LIMITS.audioSeconds - 1) * 1000);

  await see('Confira antes de salvar');
});

test('with no speech server, dictation says that it is unavailable', async () => {
  await open('/transaction/new', { speech: null });

  await tap('Ditar');

  await see('Indisponível no momento');
});
