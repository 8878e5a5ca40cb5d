import { randomUUID } from 'node:crypto';
import type { Category, NewCategory } from '@foiquanto/contracts/categories';
import { CATEGORY_KEYS, SYSTEM_CATEGORIES } from '@foiquanto/domain/categories';
import { fold } from '@foiquanto/domain/text';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { prepared } from '../../database/prepared.ts';
import { found, Refusal } from '../../refusal.ts';
import type { UserRow } from '../users/tables.ts';
import { categories } from './tables.ts';

const SYSTEM: Category[] = CATEGORY_KEYS.map((key) => ({
  ...SYSTEM_CATEGORIES[key],
  id: key,
  key,
  look: key,
  isSystem: true,
}));

const categoriesOfUser = prepared((db) =>
  db
    .select()
    .from(categories)
    .where(eq(categories.userId, sql.placeholder('userId')))
    .orderBy(categories.name),
);

export function listOwnCategories(ctx: Context, user: UserRow): Category[] {
  return categoriesOfUser(ctx.db)
    .all({ userId: user.id })
    .map(({ userId, ...row }) => ({
      ...row,
      key: null,
      icon: SYSTEM_CATEGORIES[row.look].icon,
      isSystem: false,
    }));
}

export function listCategories(ctx: Context, user: UserRow): Category[] {
  return [...SYSTEM, ...listOwnCategories(ctx, user)];
}

export function getCategory(ctx: Context, user: UserRow, id: string): Category {
  const hasId = (category: Category): boolean => category.id === id;
  return found(
    SYSTEM.find(hasId) ?? listOwnCategories(ctx, user).find(hasId),
    'Categoria não encontrada.',
  );
}

export function createCategory(ctx: Context, user: UserRow, input: NewCategory): Category {
  const taken = listCategories(ctx, user).some(
    ({ name, type }) => type === input.type && fold(name) === fold(input.name),
  );
  if (taken) throw new Refusal('conflict', 'Já existe uma categoria com esse nome.', 'name');
  const id = randomUUID();
  ctx.db
    .insert(categories)
    .values({ ...input, id, userId: user.id })
    .run();
  return getCategory(ctx, user, id);
}
