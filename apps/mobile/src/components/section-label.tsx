import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from './app-text';

export function SectionLabel(props: AppTextProps): ReactElement {
  return <AppText role="heading" variant="handwriting" {...props} />;
}
