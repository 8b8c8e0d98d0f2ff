export type Rewrite = readonly [pattern: RegExp, replacement: string];

/** Applies each rewrite to the result of the one before it. */
export function applyRewrites(text: string, rewrites: readonly Rewrite[]): string {
  return rewrites.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}
