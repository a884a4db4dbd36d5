import type { ProductId } from '@tsuzuri/contract';
import type { Product } from '@/services/ports/paid';

export interface OfferProps {
  products: Product[];
  /** While one purchase is under way, no other can start. */
  buying: ProductId | null;
  onBuy(productId: ProductId): void;
}
