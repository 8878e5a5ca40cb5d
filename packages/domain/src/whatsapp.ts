import { ALLOWANCES, type Plan } from './plans.ts';
import { countOf } from './text.ts';

/** Why one more number cannot be linked, or null when it can. */
export function findNumberLimit(linkedCount: number, plan: Plan): string | null {
  const limit = ALLOWANCES[plan].whatsAppNumbers;
  if (linkedCount < limit) return null;

  const allowed = `${countOf(limit, 'número', 'números')} de WhatsApp`;
  if (plan === 'free') return `O plano grátis tem ${allowed}.`;
  return `O Premium tem até ${allowed}. Remova um para conectar outro.`;
}
