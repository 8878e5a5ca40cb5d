import type { Context } from '@foiquanto/server/context';
import type { TestUser } from '../../../test/support/user.ts';
import { OTHER_PHONE, seedLinkedNumber } from '../../../test/support/whatsapp.ts';
import type { Scene } from '../scene.ts';

let linkedCount = 0;

/** A number has one owner, and each drawing of a scene has a user of its own. */
function unusedNumber(): string {
  linkedCount += 1;
  return `+55219${66660000 + linkedCount}`;
}

async function addMixedNumbers(user: TestUser, ctx: Context): Promise<void> {
  await user.post('/whatsapp-numbers', { e164: OTHER_PHONE });
  seedLinkedNumber(ctx, user.id, unusedNumber());
  seedLinkedNumber(ctx, user.id, unusedNumber());
}

export const scenes: Scene[] = [
  { name: 'whatsapp', path: '/whatsapp' },
  { name: 'whatsapp-empty', path: '/whatsapp', user: 'free' },
  { name: 'whatsapp-new', path: '/whatsapp/new', user: 'free' },
  {
    name: 'whatsapp-code',
    path: '/whatsapp',
    user: 'free',
    prepare: (user) => user.post('/whatsapp-numbers', { e164: OTHER_PHONE }),
    act: ({ tap }) => tap('Digitar código'),
  },
  {
    name: 'whatsapp-after-trial',
    path: '/whatsapp',
    user: 'free',
    prepare: addMixedNumbers,
  },
];
