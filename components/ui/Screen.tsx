import type { ReactElement } from 'react';

import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { useBodyStyle } from './screenLayout';
import { ScrollBody, type ScrollOptions } from './ScrollBody';

export function Screen({
  children,
  scrollRef,
  ...frameProps
}: ScreenFrameProps & ScrollOptions): ReactElement {
  const bodyStyle = useBodyStyle(frameProps);
  return (
    <ScreenFrame {...frameProps}>
      <ScrollBody scrollRef={scrollRef} contentStyle={bodyStyle}>
        {children}
      </ScrollBody>
    </ScreenFrame>
  );
}
