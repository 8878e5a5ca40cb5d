import { z } from 'zod';

const addressSchema = z.url({ protocol: /^https$/ });

/** Sessions and money data never travel in the clear. */
export function requireHttps(address: unknown): string {
  const result = addressSchema.safeParse(address);
  if (!result.success) throw new Error('EXPO_PUBLIC_API_URL must be an https address.');
  return result.data.replace(/\/$/, '');
}
