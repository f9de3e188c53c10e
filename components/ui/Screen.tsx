import type { ReactElement } from 'react';

import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { getBodyStyle } from './screenLayout';
import { ScrollBody, type ScrollOptions } from './ScrollBody';

export function Screen({
  children,
  scrollRef,
  scrollEnabled,
  ...frameProps
}: ScreenFrameProps & ScrollOptions): ReactElement {
  return (
    <ScreenFrame {...frameProps}>
      <ScrollBody
        scrollRef={scrollRef}
        scrollEnabled={scrollEnabled}
        contentStyle={getBodyStyle(frameProps)}
      >
        {children}
      </ScrollBody>
    </ScreenFrame>
  );
}
