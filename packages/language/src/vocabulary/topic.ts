/**
 * The words of one category. Each field is a comma-separated list, spelled as it should be shown
 * ("pão de queijo", "iFood"). Matching ignores case, accents, hyphens and regular plurals.
 */
export interface Topic {
  /**
   * Goods and services that settle the category wherever they were bought: "ração". In an
   * income category, what is income by itself: "salário".
   */
  things: string;
  /** Kinds of shop and the people who are paid. A thing outranks them: "ração no mercado". */
  places?: string;
  /** Company names that are no everyday word: "Drogasil". They rank with places. */
  merchants?: string;
  /** Words that decide only when nothing else does: "cachorro", "almocei", the brand "Claro". */
  hints?: string;
}
