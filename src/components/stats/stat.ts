import type { Formula } from '@/i18n/explainStats';

export interface Stat {
  label: string;
  /** The full name, read by screen readers. */
  name: string;
  value: string;
  /** One sentence on what the stat means. */
  definition?: string;
  formula?: Formula;
}

export interface ExplainableProps {
  /** Makes each stat a control that opens its definition. */
  isExplainable?: boolean;
}
