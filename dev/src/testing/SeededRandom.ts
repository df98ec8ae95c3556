import { randomLcg } from 'd3-random';

export class SeededRandom {
  /** From 0 up to, and excluding, 1. */
  readonly pickFraction: () => number;

  constructor(seed: number) {
    this.pickFraction = randomLcg(seed);
  }

  /** From `min` to `max`, both included. */
  pickInteger(min: number, max: number): number {
    return min + Math.floor(this.pickFraction() * (max - min + 1));
  }

  pickItem<Item>(items: readonly Item[]): Item | undefined {
    return items[this.pickInteger(0, items.length - 1)];
  }
}
