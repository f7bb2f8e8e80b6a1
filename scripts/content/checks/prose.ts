/** The LaTeX of each `$…$`, with the text that comes before it. */
export function mathsIn(text: string): { latex: string; before: string }[] {
  return [...text.matchAll(/([^$]*)\$([^$]*)\$/g)].map(([, before, latex]) => ({ latex, before }));
}
