import { isObservable } from 'mobx';

const validatedValues = new WeakSet();

function listMembers(value) {
  if (typeof value === 'function') {
    if (value.__initData === undefined) {
      throw new TypeError(`Function ${value.name} must be a worklet`);
    }
    const isFromLibrary = value.__initData.location.includes('node_modules');
    return isFromLibrary ? [] : (value.__closure ?? []);
  }
  if (isObservable(value)) {
    throw new TypeError('A worklet must not capture a MobX observable');
  }
  const className = value.constructor.name;
  if (className !== 'Object' && className !== 'Array') {
    throw new TypeError(
      `A worklet must not capture an instance of ${className}`,
    );
  }
  return Object.values(value);
}

/** Throws unless `value` consists of plain data, shared values and worklets. */
export function assertCapturable(value) {
  const isPrimitive = Object(value) !== value;
  if (
    isPrimitive ||
    value._isReanimatedSharedValue ||
    validatedValues.has(value)
  ) {
    return;
  }
  listMembers(value).forEach(assertCapturable);
  validatedValues.add(value);
}
