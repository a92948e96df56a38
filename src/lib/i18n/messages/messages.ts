/**
 * The shape that a translation must have. English gives a singular as `key_one` beside `key`;
 * Japanese has no plural, so it has `key` alone.
 */
export type Translation<Messages> = {
  [Key in keyof Messages as Key extends `${string}_one` ? never : Key]: Messages[Key] extends string
    ? string
    : Translation<Messages[Key]>;
};
