import {uniformFloat64} from 'pure-rand/distribution/uniformFloat64';
import {uniformInt} from 'pure-rand/distribution/uniformInt';
import {mersenne} from 'pure-rand/generator/mersenne';

/** The source of every choice in a run. */
export class Random {
  constructor(seed) {
    this.generator = mersenne(seed);
  }

  /** Both bounds are inclusive. */
  drawInteger(minimum, maximum) {
    return uniformInt(this.generator, minimum, maximum);
  }

  drawBoolean(probability = 0.5) {
    return uniformFloat64(this.generator) < probability;
  }

  /** Returns undefined if `values` is empty. */
  drawElement(values) {
    return values[this.drawInteger(0, Math.max(values.length - 1, 0))];
  }

  /** @param {[weight: number, value: unknown][]} entries */
  drawWeighted(entries) {
    return this.drawElement(
      entries.flatMap(([weight, value]) => Array(weight).fill(value)),
    );
  }
}
