import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Whether VoiceOver or TalkBack is on. Neither can reach a control that has faded away. */
export function useScreenReader(): boolean {
  const [isOn, setIsOn] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then(setIsOn);
    const listening = AccessibilityInfo.addEventListener('screenReaderChanged', setIsOn);
    return () => listening.remove();
  }, []);
  return isOn;
}
