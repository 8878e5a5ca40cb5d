import { deliver } from '@foiquanto/mobile/features/chat/deliver';
import { createSocket } from '@foiquanto/mobile/services/socket';
import { fill, launch, openApp, see, startServer, tap, untilKept } from '@foiquanto/test/app';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

async function openChat(path = '/chat') {
  const server = await startServer();
  const user = await server.addUser();
  const phone = await openApp(server, user, path);
  const saved = async () => (await user.get('/transactions')).items;
  return { phone, saved };
}

async function say(text: string) {
  await fill('Mensagem', text);
  await tap('Enviar');
}

test('an example fills the composer, and sending it gives a card and a row in the list', async () => {
  await openChat('/transactions');
  await tap('Conversa');

  await tap('paguei 150 de luz');
  await tap('Enviar');

  await see('Despesa anotada');
  await see('Luz · Hoje · Corrente');
  await see('Restam 4 conversas hoje');
  await tap('Voltar');
  await see('Contas da casa · Corrente');
});

test('a card shows its record as the category picker and the form leave it', async () => {
  await openChat();
  await say('Zuzuca 30');

  await tap('Escolher categoria');
  await tap('Pets');
  await tap('Editar Zuzuca');
  await fill('Descrição', 'Banho');
  await tap(/^Salvar/);

  await see('Banho · Hoje · Corrente');
  await screen.findByLabelText('Categoria: Pets');
});

test('Desfazer tudo removes every record of the card and leaves a line for each', async () => {
  const { saved } = await openChat();
  await say('uber 23 e almoço 40');

  await tap('Desfazer tudo');

  await see('Desfeito · Uber, R$ 23,00');
  await see('Desfeito · Almoço, R$ 40,00');
  expect(await saved()).toEqual([]);
});

test('a quick reply answers the question and takes the choices away', async () => {
  await openChat();
  await say('pix 80 Ana');

  await tap('Recebi');

  await see('Receita anotada');
  expect(screen.queryByText('Deixa pra lá')).toBeNull();
});

test('the history and an unsent message outlast a restart, and the retry saves it once', async () => {
  const { phone, saved } = await openChat();
  await say('dentista sexta às 15h');
  await untilKept(phone, 'Dentista');
  phone.network.setOnline(false);
  await say('uber 20');
  await see('Anotar pelo formulário');

  await launch(phone, '/chat');
  await see('Amanhã, às 15h');
  await see(/Não enviada/);
  phone.network.setOnline(true);
  await tap('Tentar de novo');

  await see('Despesa anotada');
  expect(await saved()).toHaveLength(1);
});

test('scrolling back past the first 30 messages fetches the older ones', async () => {
  const server = await startServer();
  const user = await server.addUser();
  const socket = createSocket(server.url, user.token);
  socket.connect();
  for (let count = 1; count <= 35; count++) {
    await deliver(socket, { id: `${count}`, message: 'oi' });
  }
  socket.disconnect();
  await openApp(server, user, '/chat');
  const thread = () => screen.UNSAFE_getByType(FlatList);
  await waitFor(() => expect(thread().props.data).toHaveLength(30));

  fireEvent(thread(), 'endReached');

  await waitFor(() => expect(thread().props.data).toHaveLength(35));
  expect(thread().props.data.at(-1).id).toBe('1');
});

test('the draft is still there after leaving the chat', async () => {
  await openChat('/more');
  await tap('Anotar pela conversa');
  await fill('Mensagem', 'mercado 8');

  await tap('Voltar');
  await tap('Anotar pela conversa');

  await screen.findByDisplayValue('mercado 8');
});
