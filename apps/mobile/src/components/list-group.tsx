import { Children, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { BORDER_WIDTHS, createThemedStyles } from '@/constants/theme';

import { Card } from './card';

/** A card with a separator between its children. */
export function ListGroup({ children, style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();

  return (
    <Card style={[styles.group, style]} {...viewProps}>
      {Children.map(Children.toArray(children), (child, index) => (
        <View style={index > 0 && styles.separated}>{child}</View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { gap: 0, paddingVertical: 0 },
  separated: { borderTopWidth: BORDER_WIDTHS.thin, borderColor: colors.border },
}));
