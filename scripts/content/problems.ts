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

/** One typo upsets several checks of its item, and the first says best what it is. */
export function firstOfEachItem(problems: Problem[]): Problem[] {
  return problems.filter(
    (problem) => problems.find(({ file, id }) => file === problem.file && id === problem.id) === problem,
  );
}

export function describeProblem({ file, id, cause }: Problem): string {
  return [`content/${file}`, id, cause].filter(Boolean).join(': ');
}
