import { v4 as createUuid } from 'uuid';

/** The same positive integer seed gives the same sequence. */
export class SeededRandom {
  constructor(private state: number) {}

  /** Returns a number in (0, 1) from the Park-Miller generator. */
  getFraction(): number {
    this.state = (this.state * 48271) % 2147483647;
    return this.state / 2147483647;
  }

  /** Both bounds are inclusive. */
  getInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(this.getFraction() * (maximum - minimum + 1));
  }

  pickElement<Element>(elements: readonly Element[]): Element {
    return elements[this.getInteger(0, elements.length - 1)]!;
  }

  createId(): string {
    const random = Uint8Array.from({ length: 16 }, () =>
      this.getInteger(0, 255),
    );
    return createUuid({ random });
  }
}
