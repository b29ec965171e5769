import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Replaces the action of Android's back button while `isEnabled`. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  const handlePress = useEffectEvent(() => {
    onPress();
    return true;
  });

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handlePress(),
    );
    return () => subscription.remove();
  }, [isEnabled]);
}
