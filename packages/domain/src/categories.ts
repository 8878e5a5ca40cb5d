export const CATEGORY_TYPES = ['expense', 'income'] as const;
export type CategoryType = (typeof CATEGORY_TYPES)[number];

interface SystemCategory {
  name: string;
  /** An Ionicons name. */
  icon: string;
  type: CategoryType;
}

export const SYSTEM_CATEGORIES = {
  food: { name: 'Alimentação', icon: 'restaurant', type: 'expense' },
  delivery: { name: 'Delivery', icon: 'bicycle', type: 'expense' },
  groceries: { name: 'Mercado', icon: 'cart', type: 'expense' },
  transport: { name: 'Transporte', icon: 'car', type: 'expense' },
  housing: { name: 'Moradia', icon: 'home', type: 'expense' },
  utilities: { name: 'Contas da casa', icon: 'flash', type: 'expense' },
  health: { name: 'Saúde', icon: 'medkit', type: 'expense' },
  education: { name: 'Educação', icon: 'school', type: 'expense' },
  leisure: { name: 'Lazer', icon: 'ticket', type: 'expense' },
  shopping: { name: 'Compras', icon: 'bag-handle', type: 'expense' },
  subscriptions: { name: 'Assinaturas', icon: 'repeat', type: 'expense' },
  personalCare: { name: 'Cuidados pessoais', icon: 'cut', type: 'expense' },
  pets: { name: 'Pets', icon: 'paw', type: 'expense' },
  travel: { name: 'Viagens', icon: 'airplane', type: 'expense' },
  taxesFees: { name: 'Impostos e tarifas', icon: 'document-text', type: 'expense' },
  giftsDonations: { name: 'Presentes e doações', icon: 'gift', type: 'expense' },
  debts: { name: 'Dívidas', icon: 'hourglass', type: 'expense' },
  businessCosts: { name: 'Custos do negócio', icon: 'briefcase', type: 'expense' },
  other: { name: 'Outros', icon: 'ellipsis-horizontal', type: 'expense' },
  salary: { name: 'Salário', icon: 'cash', type: 'income' },
  business: { name: 'Vendas e serviços', icon: 'storefront', type: 'income' },
  investments: { name: 'Investimentos', icon: 'trending-up', type: 'income' },
  refunds: { name: 'Reembolsos', icon: 'arrow-undo', type: 'income' },
  otherIncome: { name: 'Outras receitas', icon: 'add-circle', type: 'income' },
} as const satisfies Record<string, SystemCategory>;

export type CategoryKey = keyof typeof SYSTEM_CATEGORIES;

export const CATEGORY_KEYS = Object.keys(SYSTEM_CATEGORIES) as CategoryKey[];

/** Where a record goes when nothing says what it was for. */
export const FALLBACK_CATEGORY = {
  expense: 'other',
  income: 'otherIncome',
} as const satisfies Record<CategoryType, CategoryKey>;
