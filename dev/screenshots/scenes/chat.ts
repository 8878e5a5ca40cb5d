import { randomUUID } from 'node:crypto';
import type { Context } from '@foiquanto/server/context';
import { handleMessage } from '@foiquanto/server/features/assistant/assistant';
import { APP_THREAD } from '@foiquanto/server/features/assistant/message';
import { getUser } from '@foiquanto/server/features/users/users';
import type { TestUser } from '../../../test/support/user.ts';
import type { Scene, Stage } from '../scene.ts';

function say(ctx: Context, user: TestUser, text: string, threadId = APP_THREAD): void {
  handleMessage(ctx, getUser(ctx, user.id), {
    id: randomUUID(),
    channel: 'app',
    threadId,
    sentAt: ctx.clock.now(),
    content: { kind: 'text', text },
  });
}

function chatScene(name: string, messages: string[], act?: Scene['act']): Scene {
  const prepare: Scene['prepare'] = (user, ctx) =>
    Promise.resolve(messages.forEach((text) => say(ctx, user, text)));
  return { name, path: '/chat', user: 'free', prepare, act };
}

async function send({ fill, tap }: Stage): Promise<void> {
  await fill('Mensagem', 'uber 23,90');
  await tap('Enviar');
}

export const scenes: Scene[] = [
  chatScene('chat', ['tênis 360 em 3x no cartão', 'paguei 150 de luz'], ({ fill }) =>
    fill('Mensagem', 'uber 23,90'),
  ),
  chatScene('chat-empty', []),
  chatScene('chat-question', ['padaria 18', 'desfazer', 'Zuzuca 40', 'era 45', 'pix 80 Ana']),
  chatScene('chat-several', ['uber 23, almoço 40 e recebi 800 do freela', 'resumo do mês']),
  chatScene('chat-long', [
    'me lembra de levar os documentos do financiamento no cartório sexta às 15h',
    'comprei um apartamento de cobertura na praia por 99.999.999,99 em 72x',
  ]),
  chatScene('chat-offline', ['caiu o salário, 5200'], async (stage) => {
    await stage.goOffline();
    await send(stage);
  }),
  chatScene('chat-count', [], ({ tap }) => tap(/conversas hoje/)),
  {
    ...chatScene('chat-limit', [], send),
    prepare: (user, ctx) =>
      Promise.resolve(['a', 'b', 'c', 'd', 'e'].forEach((thread) => say(ctx, user, 'oi', thread))),
  },
];
