/** Caches every result, so use it only where the set of inputs is small, such as characters. */
export function memoize(compute: (input: string) => string): (input: string) => string {
  const results = new Map<string, string>();
  return (input) => {
    let result = results.get(input);
    if (result === undefined) {
      result = compute(input);
      results.set(input, result);
    }
    return result;
  };
}
