import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from '@/components/ui/AppText';

/** Does not scale, like the text of the real widgets. */
export function PreviewText(props: AppTextProps): ReactElement {
  return (
    <AppText
      variant="small"
      color="heading"
      numberOfLines={1}
      allowFontScaling={false}
      {...props}
    />
  );
}
