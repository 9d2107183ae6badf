import {
  useState,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useContentPadding } from '@/hooks/useContentPadding';
import { SPACING } from '@/theme/metrics';
import { FooterBar } from './FooterBar';

/** Room under the caret for the rest of the field and its message. */
const FIELD_CLEARANCE = 56;

interface FormBodyProps extends PropsWithChildren {
  footer?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** Keeps the focused field and `footer` above the keyboard. */
export function FormBody({ children, footer, scrollRef }: FormBodyProps) {
  const padding = useContentPadding();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, padding]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <FooterBar>{footer}</FooterBar>
        </KeyboardStickyView>
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
