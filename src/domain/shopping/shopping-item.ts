export interface ShoppingItem {
  readonly id: string;
  readonly name: string;
  /** The key on which items merge. Singular and plural share one key. */
  readonly normalizedName: string;
  readonly quantity: number | null;
  readonly unit: string | null;
  /** Amounts that could not be summed into `quantity`, such as "+ 3 pcs". */
  readonly note: string | null;
  readonly checked: boolean;
  readonly addedAt: string;
  readonly checkedAt: string | null;
  readonly sourceRecipeIds: readonly string[];
}

export type ShoppingItemEdit = Pick<ShoppingItem, 'quantity' | 'unit' | 'name' | 'note'>;
