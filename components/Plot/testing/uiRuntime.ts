// A stand-in for a phone's UI runtime. In Jest a worklet is an ordinary function; here, as on a phone, its
// source text is evaluated in a second realm with a frozen copy of its closure.
import vm from 'node:vm';

import { scheduleOnRN } from 'react-native-worklets';

const FRAME_MS = 16;
const realm = vm.createContext({
  _WORKLET: true,
  requestAnimationFrame: (callback) => setTimeout(() => callback(Date.now()), FRAME_MS),
});
// A context's globals are slow to look up, and its constants are not.
vm.runInContext('const { Math, Number, Object } = globalThis', realm);
const copies = new WeakMap();
const compiled = new Map();

/** A value as it arrives on the JS thread: equal, but never the same object. */
export function toJs(value) {
  if (typeof value === 'function') throw new Error('cannot send a function back');
  if (value === null || typeof value !== 'object') return value;
  if (Array.isArray(value)) return Array.from(value, toJs);
  return Object.fromEntries(Object.entries(value).map(([key, part]) => [key, toJs(part)]));
}

/** What has gone from the UI thread to the JS thread, as the length of its JSON. */
export const traffic = { bytes: 0 };

export function crossed(value) {
  traffic.bytes += JSON.stringify(value ?? null, (_, part) =>
    typeof part === 'bigint' ? `${part}` : part,
  ).length;
  return toJs(value);
}

function copyFunction(original, at) {
  if (original === scheduleOnRN) {
    return (remote, ...args) => void setTimeout(remote.onJs ?? remote, 0, ...crossed(args));
  }
  if (!original.__workletHash) {
    const refuse = () => {
      throw new Error(`not a worklet: ${at}`);
    };
    return Object.assign(refuse, { onJs: original });
  }
  const { code } = original.__initData;
  if (!compiled.has(code)) compiled.set(code, vm.runInContext(`(${code}\n)`, realm));
  const self = { __closure: toUi(original.__closure, original.name) };
  return (self._recur = compiled.get(code).bind(self));
}

/** Skia's objects and shared values live outside both runtimes. */
const isHost = (value) => value === global.SkiaApi || value.CanvasKit || value._isReanimatedSharedValue;

function copyObject(value, at) {
  const kind = Object.prototype.toString.call(value).slice(8, -1);
  if (kind === 'Array') return Object.freeze(value.map((part) => toUi(part, at)));
  if (kind === 'Map' || kind === 'Set') return new value.constructor(toUi([...value], at));
  if (kind === 'RegExp') return new RegExp(value);
  if (ArrayBuffer.isView(value)) return value.slice();
  if (value.constructor && value.constructor.name !== 'Object') throw new Error(`cannot copy: ${at}`);
  return Object.freeze(
    Object.fromEntries(Object.entries(value).map(([key, part]) => [key, toUi(part, `${at}.${key}`)])),
  );
}

export function toUi(value, at = 'value') {
  if (typeof value === 'function') {
    if (!copies.has(value)) copies.set(value, copyFunction(value, at));
    return copies.get(value);
  }
  if (value === null || typeof value !== 'object') return value;
  return isHost(value) ? (value.onUi ?? value) : copyObject(value, at);
}

/** The worklet as the UI thread runs it, given copies of its arguments. */
export function onUi(worklet) {
  return (...args) => toUi(worklet, worklet.name)(...toUi(args, 'arguments'));
}
