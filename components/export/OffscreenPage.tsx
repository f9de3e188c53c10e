import { type ReactElement, useRef } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { getPixelsPerUnit, PAGE_SIZE } from '@/lib/export/imageSize';

import { GridPage, type GridPageProps } from './GridPage';
import { PageScaleContext } from './pageStyles';

interface OffscreenPageProps extends GridPageProps {
  /** Called once, after the first layout. */
  onReady: (view: View) => void;
}

/** Renders the page at the resolution of the PNG, outside the visible area. */
export function OffscreenPage({ onReady, ...pageProps }: OffscreenPageProps): ReactElement {
  const viewRef = useRef<View>(null);
  const hasLayoutRef = useRef(false);
  const scale = getPixelsPerUnit(pageProps.document) / PixelRatio.get();

  function handleLayout(): void {
    if (hasLayoutRef.current || !viewRef.current) return;
    hasLayoutRef.current = true;
    onReady(viewRef.current);
  }

  return (
    <View aria-hidden style={styles.clip}>
      <View
        ref={viewRef}
        testID="offscreen-page"
        collapsable={false}
        onLayout={handleLayout}
        style={[styles.page, { width: PAGE_SIZE.width * scale }]}
      >
        <PageScaleContext value={scale}>
          <GridPage {...pageProps} />
        </PageScaleContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', top: 0, left: 0, width: 0, height: 0, overflow: 'hidden' },
  page: { position: 'absolute' },
});
