import type { CategoryKey } from '@foiquanto/domain/categories';
import { business } from './categories/business.ts';
import { businessCosts } from './categories/business-costs.ts';
import { debts } from './categories/debts.ts';
import { delivery } from './categories/delivery.ts';
import { education } from './categories/education.ts';
import { food } from './categories/food.ts';
import { giftsDonations } from './categories/gifts-donations.ts';
import { groceries } from './categories/groceries.ts';
import { health } from './categories/health.ts';
import { housing } from './categories/housing.ts';
import { investments } from './categories/investments.ts';
import { leisure } from './categories/leisure.ts';
import { other } from './categories/other.ts';
import { otherIncome } from './categories/other-income.ts';
import { personalCare } from './categories/personal-care.ts';
import { pets } from './categories/pets.ts';
import { refunds } from './categories/refunds.ts';
import { salary } from './categories/salary.ts';
import { shopping } from './categories/shopping.ts';
import { subscriptions } from './categories/subscriptions.ts';
import { taxesFees } from './categories/taxes-fees.ts';
import { transport } from './categories/transport.ts';
import { travel } from './categories/travel.ts';
import { utilities } from './categories/utilities.ts';
import type { Topic } from './topic.ts';

export const TOPICS: Record<CategoryKey, Topic> = {
  food,
  delivery,
  groceries,
  transport,
  housing,
  utilities,
  health,
  education,
  leisure,
  shopping,
  subscriptions,
  personalCare,
  pets,
  travel,
  taxesFees,
  giftsDonations,
  debts,
  businessCosts,
  other,
  salary,
  business,
  investments,
  refunds,
  otherIncome,
};
