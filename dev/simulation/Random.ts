import { createHash } from 'node:crypto';

/** A sequence of random choices that depends only on seed. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  drawBoolean(probability: number): boolean {
    return this.drawFraction() < probability;
  }

  /** min and max are inclusive. */
  drawInteger(min: number, max: number): number {
    return min + Math.floor(this.drawFraction() * (max - min + 1));
  }

  /** Returns a decimal string with two fraction digits. */
  drawDecimal(min: number, max: number): string {
    return (this.drawInteger(min * 100, max * 100) / 100).toFixed(2);
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.drawInteger(0, items.length - 1)];
  }

  pickByWeight<Item extends { weight: number }>(items: readonly Item[]): Item {
    const totalWeight = items.reduce((sum, item) => sum + item.weight, 0);
    let remainingWeight = this.drawFraction() * totalWeight;
    for (const item of items) {
      remainingWeight -= item.weight;
      if (remainingWeight < 0) {
        return item;
      }
    }
    return items[items.length - 1];
  }

  private drawFraction(): number {
    this.drawCount += 1;
    const hash = createHash('sha256').update(`${this.seed}:${this.drawCount}`);
    return hash.digest().readUInt32BE() / 2 ** 32;
  }
}
