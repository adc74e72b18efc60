import type { RestrictionPoint } from '@bjnav/core/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pill, Row, Rows, Sheet, Text, TONE_ICONS } from '@/components/ui';
import { CommentList } from '@/features/comments/CommentList';
import { StatementLine } from '@/features/statement/StatementLine';
import { useChosenCar } from '@/hooks/useChosenCar';
import { useNow } from '@/hooks/useNow';
import { useRulebook } from '@/hooks/useRulebook';
import { useLanguage, useStrings } from '@/i18n';
import { spacing } from '@/theme';
import { bindingTone, POINT_ICONS, pointWords } from './pointWords';
import { strings } from './strings';

interface PointSheetProps {
  point: RestrictionPoint;
  visible: boolean;
  onClose: () => void;
}

export function PointSheet({ point, ...sheet }: PointSheetProps): ReactElement {
  const t = useStrings(strings);
  const { rulebook } = useRulebook();
  const { car, traits } = useChosenCar();
  const nowMs = useNow();
  const words = pointWords(point, rulebook, useLanguage());
  // A notice of the rotation or a holiday binds nobody itself, and its text has its own days and hours.
  const hasTerms = point.kind !== 'notice' || point.source !== 'rules';
  const tone = hasTerms && rulebook && traits && bindingTone(point, rulebook, traits, nowMs);
  return (
    <Sheet {...sheet} title={words.title} testID="point-sheet">
      <View style={styles.pills}>
        <Pill tone="neutral" icon={POINT_ICONS[point.kind]} label={words.kind} />
        {tone && car && (
          <Pill
            tone={tone}
            icon={TONE_ICONS[tone]}
            label={(tone === 'caution' ? t.mayBindNow : t.bindsNow)(car.plate)}
          />
        )}
        {point.source === 'sample' && <Pill tone="caution" label={t.sample} />}
      </View>
      <Text>{words.text}</Text>
      {hasTerms && (
        <Rows>
          <Row title={t.hours} value={words.hours} />
          <Row title={t.appliesTo} value={words.vehicles} />
          {words.dates !== null && <Row title={t.dates} value={words.dates} />}
          {words.direction !== null && <Row title={t.direction} value={words.direction} />}
        </Rows>
      )}
      <StatementLine />
      <CommentList pointId={point.id} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm } });
