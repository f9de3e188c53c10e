import type { ReactElement } from 'react';

import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { getBodyStyle } from './screenLayout';
import { ScrollBody, type ScrollOptions } from './ScrollBody';

export function Screen({
  children,
  scrollRef,
  ...frameProps
}: ScreenFrameProps & ScrollOptions): ReactElement {
  return (
    <ScreenFrame {...frameProps}>
      <ScrollBody scrollRef={scrollRef} contentStyle={getBodyStyle(frameProps)}>
        {children}
      </ScrollBody>
    </ScreenFrame>
  );
}
