import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { ScrollToViewContext } from '@/contexts/ScrollToViewContext';

export interface FieldProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** Shares the width of a row. */
  flex?: boolean;
  /** Its `focus` scrolls the field into view. A form calls it on the first invalid field. */
  focusRef?: Ref<{ focus: () => void }>;
}

interface FieldLayoutProps extends FieldProps {
  scrollsOnKeyboardShow?: boolean;
  children: ReactNode;
}

/** The label, hint and error around a control. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  flex,
  focusRef,
  scrollsOnKeyboardShow,
  children,
}: FieldLayoutProps): ReactElement {
  const scrollToView = useContext(ScrollToViewContext);
  const containerRef = useRef<View>(null);

  useImperativeHandle(focusRef, () => ({ focus: () => scrollToView(containerRef.current) }));

  useEffect(() => {
    if (!scrollsOnKeyboardShow) return;
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollToView(containerRef.current),
    );
    return () => subscription.remove();
  }, [scrollsOnKeyboardShow, scrollToView]);

  return (
    <View ref={containerRef} collapsable={false} style={[styles.field, flex && styles.flex]}>
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      {children}
      {error ? (
        <Row role="alert" aria-live="polite" gap={6} align="flex-start">
          <Icon icon={CircleAlert} size={17} color="error" />
          <AppText flex variant="caption" weight="semibold" color="error">
            {error}
          </AppText>
        </Row>
      ) : null}
      {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 }, flex: { flex: 1 } });
