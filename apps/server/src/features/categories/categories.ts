import { randomUUID } from 'node:crypto';
import type { Category, CategoryChanges, NewCategory } from '@foiquanto/contracts/categories';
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

export function getOwnCategory(ctx: Context, user: UserRow, id: string): Category {
  const category = getCategory(ctx, user, id);
  if (category.isSystem) {
    throw new Refusal('forbidden', 'Só dá para mudar ou excluir as categorias que você criou.');
  }
  return category;
}

function requireFreeName(ctx: Context, user: UserRow, wanted: NewCategory & { id: string }): void {
  const isTaken = listCategories(ctx, user).some(
    ({ id, name, type }) =>
      id !== wanted.id && type === wanted.type && fold(name) === fold(wanted.name),
  );
  if (isTaken) throw new Refusal('conflict', 'Já existe uma categoria com esse nome.', 'name');
}

export function createCategory(ctx: Context, user: UserRow, input: NewCategory): Category {
  const row = { ...input, id: randomUUID(), userId: user.id };
  requireFreeName(ctx, user, row);
  ctx.db.insert(categories).values(row).run();
  return getCategory(ctx, user, row.id);
}

export function changeCategory(
  ctx: Context,
  user: UserRow,
  id: string,
  changes: CategoryChanges,
): Category {
  const before = getOwnCategory(ctx, user, id);
  const after = { ...before, ...changes };
  if (after.type !== before.type) {
    throw new Refusal('invalid', 'Uma categoria não muda entre despesa e receita.', 'type');
  }
  requireFreeName(ctx, user, after);
  const { name, look } = after;
  ctx.db.update(categories).set({ name, look }).where(eq(categories.id, id)).run();
  return getCategory(ctx, user, id);
}
