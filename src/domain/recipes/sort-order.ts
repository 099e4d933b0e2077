export const SORT_ORDERS = ['newest', 'title', 'quickest', 'lastCooked'] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];
