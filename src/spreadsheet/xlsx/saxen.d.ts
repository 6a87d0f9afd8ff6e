/** saxen ships no types. This declares the part that `parseXml.ts` uses. */
declare module 'saxen' {
  interface Listeners {
    openTag(
      name: string,
      getAttributes: () => Partial<Record<string, string>>,
    ): void;
    closeTag(name: string): void;
    text(value: string): void;
    cdata(value: string): void;
  }

  /** `write` and `end` throw on malformed XML. */
  export class Parser {
    on<Name extends keyof Listeners>(
      name: Name,
      listener: Listeners[Name],
    ): void;
    write(xml: string): void;
    end(): void;
  }
}
