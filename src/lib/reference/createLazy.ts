/** Returns a getter that calls `create` on its first use, and keeps the result. */
export function createLazy<Value extends object>(create: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= create());
}
