// A phone copies a worklet's closure to the UI runtime. Jest has one runtime, which hides a bad capture.
jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  const { assertCapturable } = jest.requireActual('./assertCapturable');

  function wrapHook(hook) {
    return (worklet, ...args) => {
      assertCapturable(worklet);
      return hook(worklet, ...args);
    };
  }

  // A spread would load every lazy export.
  return Object.setPrototypeOf(
    {
      useAnimatedProps: wrapHook(reanimated.useAnimatedProps),
      useAnimatedStyle: wrapHook(reanimated.useAnimatedStyle),
      useDerivedValue: wrapHook(reanimated.useDerivedValue),
    },
    reanimated,
  );
});
