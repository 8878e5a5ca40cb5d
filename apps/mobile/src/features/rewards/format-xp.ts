export function formatXp(xp: number): string {
  return `${xp.toLocaleString('pt-BR')} XP`;
}
