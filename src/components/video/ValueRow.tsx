import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { CardRow } from '@/components/ui/Card';

interface ValueRowProps {
  label: string;
  caption?: string;
  value: string;
  /** Goes on the value. */
  testID: string;
}

/** A row of a Card that ends in an emphasized figure. */
export function ValueRow({ label, caption, value, testID }: ValueRowProps): ReactElement {
  const valueText = (
    <AppText variant="strong" testID={testID} isTabular className="max-w-[60%] text-right">
      {value}
    </AppText>
  );
  return <CardRow label={label} caption={caption} trailing={valueText} />;
}
