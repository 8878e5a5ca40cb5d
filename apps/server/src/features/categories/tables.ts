import { CATEGORY_TYPES, type CategoryKey } from '@foiquanto/domain/categories';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { ownedByUser } from '../users/tables.ts';

/** The user's own categories. The system ones are in code, with their keys as ids. */
export const categories = sqliteTable(
  'categories',
  {
    id: text('id').primaryKey(),
    ...ownedByUser,
    name: text('name').notNull(),
    type: text('type', { enum: CATEGORY_TYPES }).notNull(),
    look: text('look').$type<CategoryKey>().notNull(),
  },
  (table) => [index('categories_by_user').on(table.userId)],
);
