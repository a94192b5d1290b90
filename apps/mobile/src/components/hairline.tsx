import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BORDER_WIDTHS, createThemedStyles } from '@/constants/theme';

/** Marks an edge at which a header or a footer cuts scrolling content. */
export function Hairline(): ReactElement {
  const styles = useStyles();
  return <View style={styles.hairline} />;
}

const useStyles = createThemedStyles((colors) => ({
  // The negative margin keeps the layout still when a hairline appears.
  hairline: {
    zIndex: 1,
    height: BORDER_WIDTHS.thin,
    marginTop: -BORDER_WIDTHS.thin,
    backgroundColor: colors.border,
  },
}));
