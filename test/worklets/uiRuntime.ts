import { createContext, runInContext } from 'node:vm';

// On a phone, a worklet runs in a second JavaScript runtime, from its source text and a copy of what
// it captured. Jest and the web call the original closure, so they miss a call that a phone rejects.

/** The library functions that run their function arguments on the UI thread. */
const WORKLET_CONSUMER_PATTERN =
  /^(useAnimated\w+|useDerivedValue|useFrameCallback|with[A-Z]\w+|scheduleOnUI)$/;

// Forwarded on each call, because every test installs new fake timers.
const uiContext = createContext({
  performance: { now: () => performance.now() },
  setTimeout: (...args) => setTimeout(...args),
  clearTimeout: (timeoutId) => clearTimeout(timeoutId),
});
const UiFunction = runInContext('Function', uiContext);

const uiFunctions = new WeakSet();
const originalsByRemoteFunction = new WeakMap();

export const executedWorkletHashes = new Set<number>();

function createRemoteFunction(original, path) {
  const remoteFunction = () => {
    throw new Error(`${path} is not a worklet, but was called on the UI thread`);
  };
  originalsByRemoteFunction.set(remoteFunction, original);
  return remoteFunction;
}

function copyWorklet({ __initData, __closure, __workletHash }) {
  const body = runInContext(`(${__initData.code})`, uiContext);
  const scope = { __closure: copyToUi(__closure, body.name), _recur: runWorklet };
  function runWorklet(...args) {
    executedWorkletHashes.add(__workletHash);
    return body.apply(scope, args);
  }
  uiFunctions.add(runWorklet);
  // Reanimated's hooks read these two to find their dependencies.
  return Object.assign(runWorklet, { __closure, __workletHash });
}

/** What the UI runtime receives for `value`. `path` names it in errors. */
export function copyToUi(value, path = 'value') {
  if (Object(value) !== value || value._isReanimatedSharedValue) return value;
  if (uiFunctions.has(value) || value instanceof UiFunction) return value;
  if (typeof value === 'function') {
    return value.__workletHash ? copyWorklet(value) : createRemoteFunction(value, path);
  }
  if (Array.isArray(value)) return value.map((item, index) => copyToUi(item, `${path}[${index}]`));
  if (ArrayBuffer.isView(value)) return value.slice();
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [key, copyToUi(item, `${path}.${key}`)]),
  );
}

function connectExport(name, original) {
  if (name === 'scheduleOnRN') {
    return (remoteFunction, ...args) => {
      const callback = originalsByRemoteFunction.get(remoteFunction);
      if (!callback) throw new Error('scheduleOnRN needs a function from the React Native thread');
      original(callback, ...args);
    };
  }
  if (!WORKLET_CONSUMER_PATTERN.test(name)) return original;
  const copyArgument = (arg) => {
    if (typeof arg === 'function') return copyToUi(arg, `${name}'s callback`);
    return arg?.easing ? { ...arg, easing: copyToUi(arg.easing, `${name}'s easing`) } : arg;
  };
  return (...args) => original(...args.map(copyArgument));
}

/** The real library, except that the worklets given to it run in the UI runtime. */
export function connectLibrary(library) {
  const entries = Object.entries(library).map(([name, value]) => [
    name,
    connectExport(name, value),
  ]);
  for (const [, value] of entries) if (typeof value === 'function') uiFunctions.add(value);
  return { __esModule: true, ...Object.fromEntries(entries) };
}
