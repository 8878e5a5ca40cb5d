interface Achievement {
  title: string;
  /** What unlocks it. */
  hint: string;
  /** An Ionicons name. */
  icon: string;
  /** 0 where the action behind it earns XP of its own. */
  xp: number;
}

export const ACHIEVEMENTS = {
  firstTransaction: {
    title: 'Primeiro passo',
    hint: 'Anote uma transação',
    icon: 'footsteps',
    xp: 0,
  },
  firstWhatsApp: {
    title: 'Mandou um zap',
    hint: 'Anote pelo WhatsApp',
    icon: 'logo-whatsapp',
    xp: 0,
  },
  firstReceipt: { title: 'Tá na foto', hint: 'Anote com um comprovante', icon: 'camera', xp: 0 },
  firstBudget: { title: 'Com limite', hint: 'Crie um orçamento', icon: 'pie-chart', xp: 0 },
  firstGoal: { title: 'Chegou lá', hint: 'Alcance uma meta', icon: 'flag', xp: 0 },
  firstChallenge: {
    title: 'Desafio vencido',
    hint: 'Cumpra um desafio semanal',
    icon: 'trophy',
    xp: 50,
  },
  streak3: { title: 'Pegando o jeito', hint: 'Anote por 3 dias seguidos', icon: 'flame', xp: 15 },
  streak7: { title: 'Semana cheia', hint: 'Anote por 7 dias seguidos', icon: 'calendar', xp: 30 },
  streak30: { title: 'Virou hábito', hint: 'Anote por 30 dias seguidos', icon: 'ribbon', xp: 100 },
  level5: { title: 'Craque das contas', hint: 'Chegue ao nível 5', icon: 'star', xp: 0 },
} as const satisfies Record<string, Achievement>;

export type AchievementCode = keyof typeof ACHIEVEMENTS;

export const ACHIEVEMENT_CODES = Object.keys(ACHIEVEMENTS) as AchievementCode[];
