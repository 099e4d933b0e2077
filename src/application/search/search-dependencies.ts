import type { SearchRepository } from '@domain/search/search-repository';
import type { ShoppingRepository } from '@domain/shopping/shopping-repository';

export interface SearchDependencies {
  readonly searchRepository: SearchRepository;
  /** Supplies the cook's staples. */
  readonly shoppingRepository: Pick<ShoppingRepository, 'readProfile'>;
}
