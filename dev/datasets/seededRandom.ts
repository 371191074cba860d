export interface SeededRandom {
  /** Returns a number from 0 up to, but not including, 1. */
  getFraction(): number;
  /** Both limits are inclusive. */
  getInteger(minimum: number, maximum: number): number;
  getBoolean(probability: number): boolean;
  /** A `skew` above 1 favors the start of `items`. */
  pickItem<Item>(items: readonly Item[], skew?: number): Item;
  /** Returns a unique string with the format of a UUID. */
  createId(): string;
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer generator: the same `seed` gives the same values on every platform. */
export function createSeededRandom(seed: number): SeededRandom {
  let state = (Math.abs(Math.trunc(seed)) % (MODULUS - 1)) + 1;

  function getNextState(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state;
  }

  const getFraction = (): number => getNextState() / MODULUS;
  const createHex = (): string => getNextState().toString(16).padStart(8, '0');

  return {
    getFraction,
    getInteger: (minimum, maximum) => minimum + Math.floor(getFraction() * (maximum - minimum + 1)),
    getBoolean: (probability) => getFraction() < probability,
    pickItem(items, skew = 1) {
      const item = items[Math.floor(getFraction() ** skew * items.length)];
      if (item === undefined) throw new RangeError('pickItem requires a non-empty items list');
      return item;
    },
    createId() {
      const hex = createHex();
      return [createHex(), hex.slice(4), '4000', '8000', hex.slice(0, 4) + createHex()].join('-');
    },
  };
}
