import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { contentSummary } from '../../../utils/content/bundledContent';
import { equationsIn } from '../../../utils/graphs/graphWords';
import { readStoredGraph, storedGraph } from '../../../utils/graphs/storedGraph';
import { plain } from '../../../utils/maths/notation/notation';
import { createMemoryRepository } from '../../../utils/storage/memoryRepository';
import { useGraphStates } from '../../../utils/stores/graphStore';
import { graphStrings } from '../../../utils/strings/graph';
import { fixtureContent, fixtureGraph } from '../../../utils/testing/fixtureContent';
import { openApp, press } from '../../testing/openApp';
import CanvasWithSheet from '../CanvasWithSheet';
import GraphPage from '../GraphPage';

// Jest has no `import()`.
jest.mock('../loading/loadGraphPage', () => ({
  canLoadAhead: () => true,
  loadGraphPage: async () => ({ ...jest.requireActual('../GraphPage'), default: mockPage }),
}));

let commits = 0;
const mockPage = (props) => (
  <Profiler id="canvas" onRender={() => commits++}>
    <GraphPage {...props} />
  </Profiler>
);

/** Gives a way to read how many times React has committed anything on the graph page since. */
export function countCommits() {
  const before = commits;
  return () => commits - before;
}

export { press };

const PAGE = { width: 390, height: 844 };
/** Every other view measures this, a slider's rail too. */
export const PART = { width: 200, height: 80 };

export const wait = (ms = 400) => act(() => jest.advanceTimersByTimeAsync(ms));
/** The props that the UI thread keeps up to date. */
export const liveProps = (testId) =>
  screen.getByTestId(testId, { includeHiddenElements: true }).props.jestAnimatedProps.value;
export const equation = () => liveProps('graph-equation').accessibilityLabel;
export const storedEquations = (presetId) => equationsIn(readStoredGraph(stored(presetId))).map(plain);
export const stored = (presetId) => useGraphStates.getState().states.get(presetId);

/** Jest lays nothing out, so this reports sizes as a phone would. */
export async function measure() {
  const views = screen
    .UNSAFE_getByType(CanvasWithSheet)
    .findAll(({ type, props }) => typeof type === 'string' && props.onLayout);
  await act(async () =>
    views.forEach((view, index) =>
      view.props.onLayout({
        persist() {},
        nativeEvent: { layout: { x: 0, y: 0, ...(index ? PART : PAGE) } },
      }),
    ),
  );
  await wait();
}

/** From Home, by way of the list. A `setup` is what an earlier visit left. */
export async function openGraph(presetId, setup) {
  const graphStates = setup
    ? [{ presetId, setup: { ...setup, presetId }, updatedAt: new Date().toISOString() }]
    : [];
  const repository = createMemoryRepository({ graphStates });
  await openApp({ repository, content: fixtureContent({ presets: contentSummary.presets }) });
  await press(/^Function Graphs/);
  await wait(1000);
  await press(new RegExp(`^${graphStrings.families[presetId]}`));
  await wait(1000);
  // The sheet appears once the page has a size.
  await measure();
  await measure();
  return repository;
}

export async function openTab(name) {
  await press(name, 'tab');
  await measure();
}

export async function typeValue(label, text) {
  await press(`Type a value for ${label}`);
  fireEvent.changeText(screen.getByDisplayValue(''), text);
  await press('OK');
  await wait();
}

/** What an earlier visit left, for `openGraph`. */
export const setupFor = (graph) => ({ ...fixtureGraph(), graph: storedGraph(graph) });
