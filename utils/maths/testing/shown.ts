import { featureWords } from '../../strings/features';
import { equationOf, familyOf } from '../families';
import { plain, plainSentence } from '../notation/notation';

export const shownEquation = (curve) => plain(equationOf(curve));

/** The Features tab as plain text: its lines by heading. */
export function shownRows({ preset, params }, words = featureWords) {
  const features = familyOf(preset).features(params, words);
  return Object.fromEntries(features.map(({ heading, lines }) => [heading, lines.map(plainSentence)]));
}

/** A module as a Chinese device loads it. */
export function inChinese(load) {
  let module;
  jest.isolateModules(() => {
    jest.doMock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'zh' }] }));
    module = load();
    jest.dontMock('expo-localization');
  });
  return module;
}
