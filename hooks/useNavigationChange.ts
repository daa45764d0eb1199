import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

/** Calls `onChange` after every navigation. Outside a navigation container it does nothing. */
export function useNavigationChange(onChange: () => void): void {
  const container = useContext(NavigationContainerRefContext);
  useEffect(
    () => container?.addListener('state', onChange),
    [container, onChange],
  );
}
