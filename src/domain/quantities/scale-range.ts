interface QuantityBounds {
  readonly quantity: number;
  readonly quantityMax: number | null;
}

export function scaleRange({ quantity, quantityMax }: QuantityBounds, scaleFactor: number): QuantityBounds {
  return { quantity: quantity * scaleFactor, quantityMax: quantityMax === null ? null : quantityMax * scaleFactor };
}
