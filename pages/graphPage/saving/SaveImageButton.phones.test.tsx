import { Skia } from '@shopify/react-native-skia';
import { act, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import media from '../../../node_modules/expo-media-library/src/ExpoMediaLibraryNext';
import { PNG } from 'pngjs';
import { Linking } from 'react-native';

import { typedGraph } from '../../../utils/maths/testing/scenes';
import { fixtureGraph } from '../../../utils/testing/fixtureContent';
import { watchToasts } from '../../../utils/testing/watchToasts';
import { plotColours } from '../../../utils/theme';
import { openGraph, press, setupFor, wait } from '../testing/openGraph';
import { inkShare, readEquations } from '../testing/readPng';

jest.mock('../../../node_modules/expo-media-library/src/ExpoMediaLibraryNext', () => ({
  Asset: class {
    static create = jest.fn();
  },
  Album: class {},
  Query: class {},
  requestPermissionsAsync: jest.fn(),
}));

let library;
let toasts;
const allow = (granted) => media.requestPermissionsAsync.mockResolvedValue({ granted, canAskAgain: granted });
const temporaryFiles = () => Paths.cache.list();

beforeEach(() => {
  jest.clearAllMocks();
  library = [];
  toasts = watchToasts();
  media.Asset.create.mockImplementation(async (uri) =>
    library.push({ uri, bytes: Buffer.from(new File(uri).bytesSync()) }),
  );
});

async function save() {
  await press('Save image');
  await wait(1000);
}

test('Acceptance check 6: a denied save shows the message and saves nothing; once allowed, the PNG has the curve and the equation', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openGraph('linear', fixtureGraph('2'));
  expect(media.requestPermissionsAsync).not.toHaveBeenCalled();

  allow(false);
  await save();
  expect(screen.getByText('Allow photo access in Settings to save graphs')).toBeOnTheScreen();
  expect([library, temporaryFiles(), toasts.messages()]).toEqual([[], [], []]);
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalledTimes(1);

  allow(true);
  await save();
  expect([library.length, temporaryFiles(), toasts.messages()]).toEqual([1, [], ['Image saved']]);
  expect(media.requestPermissionsAsync.mock.calls.map(([addOnly]) => addOnly)).toEqual([true, true]);

  const [{ uri, bytes }] = library;
  const png = PNG.sync.read(bytes);
  expect(uri).toMatch(/\.png$/);
  expect(png.width).toBeGreaterThanOrEqual(1080);
  expect(png.data.every((byte, index) => index % 4 < 3 || byte === 255)).toBe(true);
  expect(inkShare(png, plotColours.functions[0], 2)).toBeGreaterThan(0.9);
  expect(inkShare(png, plotColours.functions[0], 1)).toBeLessThan(0.1);
  expect(readEquations(png)).toEqual(['y=2x']);
});

test('The image has the ghost and a dashed second curve, each with its equation', async () => {
  const pinned = typedGraph('y=4x').functions[0].pieces;
  await openGraph('linear', setupFor({ ...typedGraph('y=2x;y=-3x'), pinned, overlay: true }));
  allow(true);
  await save();
  const png = PNG.sync.read(library[0].bytes);
  expect(inkShare(png, plotColours.ghost, 4)).toBeGreaterThan(0.8);
  expect(inkShare(png, plotColours.functions[1], -3)).toBeGreaterThan(0.4);
  expect(inkShare(png, plotColours.functions[1], -3)).toBeLessThan(0.9);
  expect(readEquations(png)).toEqual(['y1=2x', 'y2=−3x', 'y=4x']);
});

test('A picture has one shape whatever the sheet shows, and the one for a worksheet has no colour', async () => {
  await openGraph('quadratic-general');
  allow(true);
  await save();
  await press('Hide the panel');
  await wait();
  await save();
  await act(async () => toasts.pressAction());
  await wait(1000);
  const pictures = library.map(({ bytes }) => PNG.sync.read(bytes));
  expect(pictures.map(({ width, height }) => [width, height])).toEqual(Array(3).fill([1080, 1620]));
  const isGrey = ({ data }) =>
    data.every((byte, index) => index % 4 === 3 || byte === data[index - (index % 4)]);
  expect([pictures.map(isGrey), new Set(library.map(({ uri }) => uri)).size]).toEqual([
    [false, false, true],
    3,
  ]);
});

test.each([
  [
    'the library refuses the file',
    () => media.Asset.create.mockRejectedValueOnce(new Error('No space left')),
  ],
  ['there is no memory for the image', () => jest.spyOn(Skia.Surface, 'Make').mockReturnValueOnce(null)],
  [
    'the permission cannot be asked for',
    () => media.requestPermissionsAsync.mockRejectedValueOnce(new Error('Busy')),
  ],
])('When %s, the pupil is told, no temporary file is left, and the next save works', async (_, fail) => {
  await openGraph('direct');
  allow(true);
  fail();
  await save();
  expect([library, temporaryFiles(), toasts.messages()]).toEqual([
    [],
    [],
    [expect.stringMatching(/could not be saved/)],
  ]);
  await save();
  expect(library).toHaveLength(1);
});
