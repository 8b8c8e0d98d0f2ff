/** Returns a getter that calls `createValue` on first use and then reuses the result. */
export function createLazyValue<Value extends object>(createValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= createValue());
}
