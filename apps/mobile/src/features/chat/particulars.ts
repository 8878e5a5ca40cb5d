import type { Transaction } from '@foiquanto/contracts/transactions';
import { dayLabel } from '@foiquanto/domain/day-labels';
import { describeInstallments, purchaseOf } from '@foiquanto/domain/installments';
import { capitalize } from '@foiquanto/domain/text';
import { useToday } from '../../services/signed-in.ts';
import { useNames } from '../transactions/names.ts';

/** "Hoje · Corrente", or "3x de R$ 120,00 · Hoje · Cartão". */
export function useParticulars(transaction: Transaction): string {
  const { amountCents, date, installments } = purchaseOf(transaction);
  const day = capitalize(dayLabel(date, useToday()));
  const { account } = useNames(transaction);
  const split = installments > 1 ? describeInstallments(amountCents, installments) : '';
  return [split, day, account].filter(Boolean).join(' · ');
}
