import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * The `CellRendererComponent` of every FlashList. FlashList 2 throws "index out of bounds" when a
 * cell's layout event arrives after the data has shrunk, so a removed cell's event is dropped.
 */
export function ListCell({ onLayout, ...viewProps }: ViewProps): ReactElement {
  const currentHandler = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);
  return <View {...viewProps} onLayout={(event) => currentHandler.current?.(event)} />;
}
