/** Korean has one plural form, so it omits the `_one` keys. */
type KoreanMessages<English> = {
  [Key in keyof English as Key extends `${string}_one`
    ? never
    : Key]: English[Key] extends string ? string : KoreanMessages<English[Key]>;
};

export interface Messages<English> {
  en: English;
  ko: KoreanMessages<English>;
}

/** Makes a key that is missing in either language a type error. */
export function defineMessages<const English>(messages: {
  en: English;
  ko: NoInfer<KoreanMessages<English>>;
}): Messages<English> {
  return messages;
}
