import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Checkbox } from '@/components/checkbox';
import { BORDER_WIDTHS, createThemedStyles, SPACING } from '@/constants/theme';

import { setDisclaimerAccepted, useDisclaimerState } from './disclaimer-state';

/** The checkbox follows the text, so at no text size is it visible before the text has been. */
export function DisclaimerCard(): ReactElement {
  const styles = useStyles();
  const isAccepted = useDisclaimerState((state) => state.isAccepted);

  return (
    <Card style={styles.card}>
      <AppText variant="caption" color="text">
        Tendril is a wellness tool, not medical care, diagnosis or therapy, and it is not for
        crises. If you are in danger, call emergency services or a crisis line.
      </AppText>
      <View style={styles.confirmation}>
        <Checkbox label="I understand" checked={isAccepted} onChange={setDisclaimerAccepted} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.md, paddingBottom: SPACING.xs },
  confirmation: {
    paddingTop: SPACING.xs,
    borderTopWidth: BORDER_WIDTHS.thin,
    borderColor: colors.border,
  },
}));
