/** A file under `content/`, and the id of an item in it. */
export interface Place {
  file: string;
  id?: string;
}

export interface Problem extends Place {
  cause: string;
}

export function problemAt({ file, id }: Place, cause: string): Problem {
  return { file, id, cause };
}

export function describeProblem({ file, id, cause }: Problem): string {
  return [`content/${file}`, id, cause].filter(Boolean).join(': ');
}
