import { numbersOf } from '../exact/params';
import type { SceneInput } from './types';

export type StillScene = Omit<SceneInput, 'first' | 'second' | 'trail'>;

/** A scene in which nothing is easing or playing. */
export function atRest(scene: StillScene): SceneInput {
  const { first, second } = scene.graph;
  return { ...scene, first: numbersOf(first.params), second: second && numbersOf(second.params), trail: [] };
}
