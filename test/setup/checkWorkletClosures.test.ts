import './checkWorkletClosures';
import { renderHook } from '@testing-library/react-native';
import { observable } from 'mobx';
import { useDerivedValue } from 'react-native-reanimated';
import { clamp, formatNumber } from '../../src/utils/numbers';

function renderCapture(value) {
  return renderHook(() => useDerivedValue(() => value.count));
}

describe('a worklet under test', () => {
  it('can use plain data and another worklet', () => {
    const range = { min: 0, max: 5 };

    const { result } = renderHook(() =>
      useDerivedValue(() => clamp(9, range.min, range.max)),
    );

    expect(result.current.get()).toBe(5);
  });

  it('cannot call a non-worklet function', () => {
    expect(() =>
      renderHook(() => useDerivedValue(() => formatNumber(1))),
    ).toThrow('Function formatNumber must be a worklet');
  });

  it('cannot reach a non-worklet function through another worklet', () => {
    function formatOne() {
      'worklet';
      return formatNumber(1);
    }

    expect(() => renderHook(() => useDerivedValue(() => formatOne()))).toThrow(
      'Function formatNumber must be a worklet',
    );
  });

  it('cannot capture a class instance', () => {
    class Counter {
      count = 1;
    }

    expect(() => renderCapture(new Counter())).toThrow('instance of Counter');
  });

  it('cannot capture an observable', () => {
    expect(() => renderCapture(observable({ count: 1 }))).toThrow(
      'MobX observable',
    );
  });
});
