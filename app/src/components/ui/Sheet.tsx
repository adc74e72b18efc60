import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { commonStrings, useStrings } from '@/i18n';
import { corners, makeStyles, sizes, spacing, timing } from '@/theme';
import { RoundButton } from './RoundButton';
import { Heading } from './Text';

export interface SheetProps {
  visible: boolean;
  onClose: () => void;
  title?: string;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
  testID?: string;
}

/** A modal bottom sheet. It closes by its button, a tap outside, a drag down, Back or Escape. */
export function Sheet({ visible, ...panel }: SheetProps): ReactElement {
  const styles = useStyles();
  const still = useReducedMotion();
  const { top } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={visible}
      aria-label={panel.title}
      animationType={still ? 'none' : 'fade'}
      onRequestClose={panel.onClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <KeyboardAvoidingView behavior="padding" style={[styles.stage, { paddingTop: top + spacing.xxl }]}>
          <SheetPanel {...panel} still={still} />
          <Pressable aria-hidden tabIndex={-1} onPress={panel.onClose} style={StyleSheet.absoluteFill} />
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const settle = (offset: Animated.Value): void =>
  Animated.spring(offset, { ...timing.spring, toValue: 0, useNativeDriver: false }).start();

function SheetPanel({
  onClose,
  title,
  footer,
  children,
  testID,
  still,
}: Omit<SheetProps, 'visible'> & { still: boolean }): ReactElement {
  const styles = useStyles();
  const common = useStrings(commonStrings);
  const { bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [offset] = useState(() => new Animated.Value(still ? 0 : height / 2));
  useEffect(() => settle(offset), [offset]);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => offset.setValue(Math.max(0, translationY)))
    .onEnd(({ translationY }) => (translationY > sizes.mainAction ? onClose() : settle(offset)));

  return (
    <Animated.View
      testID={testID}
      onAccessibilityEscape={onClose}
      style={[styles.panel, { paddingBottom: bottom, transform: [{ translateY: offset }] }]}
    >
      <GestureDetector gesture={drag}>
        <View collapsable={false}>
          <View style={styles.grip} />
          <View style={styles.header}>
            {!!title && <Heading style={styles.title}>{title}</Heading>}
            <RoundButton kind="plain" icon="close" label={common.close} onPress={onClose} testID="sheet-close" />
          </View>
        </View>
      </GestureDetector>
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {!!footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
    </Animated.View>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  panel: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.column,
    borderTopLeftRadius: corners.sheet,
    borderTopRightRadius: corners.sheet,
    backgroundColor: colors.surface,
  },
  grip: {
    alignSelf: 'center',
    width: sizes.tile,
    height: spacing.xs,
    marginTop: spacing.sm,
    borderRadius: corners.round,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
  footer: { gap: spacing.sm },
}));
