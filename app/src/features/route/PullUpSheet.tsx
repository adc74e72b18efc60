import { clamp } from '@bjnav/core/geo';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { Animated, ScrollView, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHeight } from '@/hooks/useHeight';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { corners, floating, makeStyles, sizes, spacing, strokes, timing } from '@/theme';

/** The largest share of the room that the sheet takes from the map until it is pulled up. */
const MOST_AT_REST = 0.66;
const GRIP_HEIGHT = spacing.lg;

interface PullUpSheetProps {
  /** All that shows at rest. */
  summary: ReactNode;
  /** Follows the summary when the sheet is pulled up. */
  details: ReactNode;
  footer: ReactNode;
  open: boolean;
  onOpenChange: (open: boolean) => void;
  /** The height that the sheet at rest shares with the map. */
  room: number;
  openHeight: number;
  onRestingHeight: (height: number) => void;
}

/** A sheet that leaves the map above it usable. */
export function PullUpSheet(props: PullUpSheetProps): ReactElement {
  const { summary, details, footer, open, onOpenChange, room, openHeight, onRestingHeight } = props;
  const styles = useStyles();
  const still = useReducedMotion();
  const { bottom } = useSafeAreaInsets();
  const scroller = useRef<ScrollView>(null);
  const [summaryHeight, measureSummary] = useHeight();
  const [footerHeight, measureFooter] = useHeight();
  const [height] = useState(() => new Animated.Value(0));
  const [dragging, setDragging] = useState(false);

  const frameHeight = GRIP_HEIGHT + footerHeight;
  const restingHeight = Math.round(
    frameHeight + Math.min(summaryHeight, Math.max(room * MOST_AT_REST - frameHeight, sizes.mainAction)),
  );
  const cutOff = open || restingHeight < frameHeight + summaryHeight;
  const scrolls = details ? open : cutOff;
  const target = open ? openHeight : restingHeight;

  useEffect(() => onRestingHeight(restingHeight), [onRestingHeight, restingHeight]);
  useEffect(() => {
    if (dragging) return;
    if (still) height.setValue(target);
    else Animated.spring(height, { ...timing.spring, toValue: target, useNativeDriver: false }).start();
  }, [height, target, dragging, still]);
  useEffect(() => {
    if (!open) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [open, summaryHeight]);

  const pull = (enabled: boolean): PanGesture =>
    Gesture.Pan()
      .enabled(enabled)
      .runOnJS(true)
      .activeOffsetY([-spacing.sm, spacing.sm])
      .failOffsetX([-spacing.lg, spacing.lg])
      .onStart(() => setDragging(true))
      .onUpdate(({ translationY }) => height.setValue(clamp(target - translationY, restingHeight, openHeight)))
      .onEnd(({ translationY }) => {
        if (Math.abs(translationY) > spacing.xxl) onOpenChange(translationY < 0);
        setDragging(false);
      });

  return (
    <Animated.View testID="route-sheet" style={[styles.sheet, { height }]}>
      <GestureDetector gesture={pull(!!details)}>
        <View collapsable={false} style={styles.gripArea}>
          {!!details && <View style={styles.grip} />}
        </View>
      </GestureDetector>
      <ScrollView ref={scroller} scrollEnabled={scrolls} tabIndex={scrolls ? 0 : undefined}>
        <GestureDetector gesture={pull(!!details && !scrolls)} touchAction={scrolls ? 'auto' : 'pan-x'}>
          <View collapsable={false} onLayout={measureSummary}>
            {summary}
          </View>
        </GestureDetector>
        {(open || dragging) && details}
      </ScrollView>
      <View
        onLayout={measureFooter}
        style={[styles.footer, cutOff && styles.ruled, { paddingBottom: bottom + spacing.sm }]}
      >
        {footer}
      </View>
    </Animated.View>
  );
}

const useStyles = makeStyles((colors) => ({
  sheet: {
    ...floating,
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.column,
    borderTopLeftRadius: corners.sheet,
    borderTopRightRadius: corners.sheet,
    backgroundColor: colors.surface,
  },
  // It reaches over the top of the content, so a thumb finds it while that scrolls.
  gripArea: {
    zIndex: 1,
    alignSelf: 'center',
    alignItems: 'center',
    width: '40%',
    height: sizes.tightTarget,
    marginBottom: GRIP_HEIGHT - sizes.tightTarget,
    paddingTop: spacing.sm,
  },
  grip: { width: sizes.tile, height: spacing.xs, borderRadius: corners.round, backgroundColor: colors.border },
  footer: { borderTopWidth: strokes.thin, borderColor: colors.surface },
  ruled: { borderColor: colors.border },
}));
