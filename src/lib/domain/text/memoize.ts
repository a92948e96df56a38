const MAX_ENTRY_COUNT = 20_000;

/** Caches results by input. The cache starts over when it is full. */
export function memoize<Result>(compute: (input: string) => Result): (input: string) => Result {
  const results = new Map<string, Result>();
  return (input) => {
    let result = results.get(input);
    if (result === undefined) {
      if (results.size >= MAX_ENTRY_COUNT) results.clear();
      result = compute(input);
      results.set(input, result);
    }
    return result;
  };
}
