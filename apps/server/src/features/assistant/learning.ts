import type { Transaction } from '@foiquanto/contracts/transactions';
import {
  FALLBACK_CATEGORY,
  SYSTEM_CATEGORIES,
  type CategoryType,
} from '@foiquanto/domain/categories';
import type { Entry } from '@foiquanto/language';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { prepared } from '../../database/prepared.ts';
import { listCategories } from '../categories/categories.ts';
import type { UserRow } from '../users/tables.ts';
import { todayOf } from '../users/users.ts';
import { learnedCategories } from './tables.ts';

const { userId, keyword, type } = learnedCategories;

const anyLesson = prepared((db) =>
  db
    .select()
    .from(learnedCategories)
    .where(eq(userId, sql.placeholder('userId'))),
);

const lessonFor = prepared((db) =>
  db
    .select()
    .from(learnedCategories)
    .where(
      and(
        eq(userId, sql.placeholder('userId')),
        eq(keyword, sql.placeholder('keyword')),
        eq(type, sql.placeholder('type')),
      ),
    ),
);

export function isUnsorted({ categoryId }: Transaction): boolean {
  return categoryId === FALLBACK_CATEGORY.expense || categoryId === FALLBACK_CATEGORY.income;
}

/** A record saved with no purpose is named after its fallback category. */
export function isUnnamed({ description }: Transaction): boolean {
  const { other, otherIncome } = SYSTEM_CATEGORIES;
  return description === other.name || description === otherIncome.name;
}

function keywordOf(ctx: Context, user: UserRow, label: string): string | null {
  return ctx.reader.findMentions(label, { today: todayOf(ctx, user) }, 'past').keyword;
}

/** Remembers a category that the user chose, for the next record of that merchant or word. */
export function learnCategory(ctx: Context, user: UserRow, transaction: Transaction): void {
  const { categoryId, description } = transaction;
  if (transaction.type === 'transfer' || categoryId === null || isUnnamed(transaction)) return;
  const word = keywordOf(ctx, user, description);
  if (word === null) return;
  ctx.db
    .insert(learnedCategories)
    .values({ userId: user.id, keyword: word, type: transaction.type, categoryId })
    .onConflictDoUpdate({ target: [userId, keyword, type], set: { categoryId } })
    .run();
}

function ifUsable(
  ctx: Context,
  user: UserRow,
  id: string | null | undefined,
  direction: CategoryType,
): string | undefined {
  if (!id) return undefined;
  const category = listCategories(ctx, user).find((held) => held.id === id);
  return category?.type === direction ? id : undefined;
}

function taught(
  ctx: Context,
  user: UserRow,
  label: string,
  direction: CategoryType,
): string | undefined {
  // Reading the label costs far more than learning that the user has taught nothing.
  if (!anyLesson(ctx.db).get({ userId: user.id })) return undefined;
  const word = keywordOf(ctx, user, label);
  const lesson = lessonFor(ctx.db).get({ userId: user.id, keyword: word, type: direction });
  return ifUsable(ctx, user, lesson?.categoryId, direction);
}

/** The category for a merchant or description: what the user taught, or else the reader's. */
export function categoryFor(
  ctx: Context,
  user: UserRow,
  label: string,
  direction: CategoryType,
): string {
  return taught(ctx, user, label, direction) ?? ctx.reader.categorize(label, direction);
}

export function categoryOfEntry(ctx: Context, user: UserRow, entry: Entry): string | null {
  if (entry.type === 'transfer') return null;
  return (
    ifUsable(ctx, user, entry.ownCategoryId, entry.type) ??
    taught(ctx, user, entry.description, entry.type) ??
    entry.categoryKey
  );
}
