import { Profiler } from 'react';

let mockCommits = 0;
const mockProfiled = (page) => <Profiler id="canvas" onRender={() => mockCommits++}>{page}</Profiler>;

jest.mock('../GraphPage', () => {
  const { default: GraphPage } = jest.requireActual('../GraphPage');
  return { __esModule: true, default: (props) => mockProfiled(<GraphPage {...props} />) };
});

/** Gives a way to read how many times React has committed anything on the graph page since. */
export function countCommits() {
  const before = mockCommits;
  return () => mockCommits - before;
}
