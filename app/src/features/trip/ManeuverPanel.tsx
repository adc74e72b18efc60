import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text } from '@/components/ui';
import { useStrings } from '@/i18n';
import { corners, makeStyles, sizes, spacing, typography, useColors } from '@/theme';
import type { Headline } from './headline';
import { ManeuverArrow } from './ManeuverArrow';
import { strings } from './strings';

function Emblem({ headline }: { headline: Headline }): ReactElement {
  const { text } = useColors().navy;
  if (headline.maneuver) return <ManeuverArrow {...headline.maneuver} size={sizes.arrow} color={text} />;
  if (headline.icon === 'busy') return <ActivityIndicator aria-hidden size="large" color={text} />;
  return <Icon name={headline.icon} size={sizes.target} color={text} />;
}

/** The road's name stands out of the sentence, since it is what the driver looks for on the signs. */
function Instruction({ text, road }: { text: string; road: string | null }): ReactElement {
  const styles = useStyles();
  const at = road ? text.indexOf(road) : -1;
  const [before, name, after] =
    road && at >= 0 ? [text.slice(0, at), road, text.slice(at + road.length)] : ['', text, ''];
  return (
    <Text testID="trip-instruction" aria-live="polite" variant="title" numberOfLines={3}>
      <Text medium color="softOnNavy" style={styles.inline}>
        {before}
      </Text>
      <Text variant="title" color="onNavy">
        {name}
      </Text>
      <Text medium color="softOnNavy" style={styles.inline}>
        {after}
      </Text>
    </Text>
  );
}

export function ManeuverPanel({ headline }: { headline: Headline }): ReactElement {
  const t = useStrings(strings);
  const styles = useStyles();
  const { navy } = useColors();
  const { top } = useSafeAreaInsets();
  const { maneuver, title, text } = headline;
  return (
    <View style={[styles.panel, { paddingTop: top }]}>
      <View style={styles.main}>
        <View style={styles.emblem}>
          <Emblem headline={headline} />
        </View>
        <View style={styles.words}>
          <Text
            testID="trip-headline"
            role="heading"
            variant={maneuver ? 'hero' : 'title'}
            color="onNavy"
            style={styles.figure}
          >
            {title}
          </Text>
          {maneuver ? (
            <Instruction text={text} road={maneuver.road} />
          ) : (
            <Text aria-live="polite" color="softOnNavy">
              {text}
            </Text>
          )}
        </View>
      </View>
      {headline.maneuver && headline.afterNext && (
        <View testID="trip-then" style={styles.strip}>
          <Text medium color="softOnNavy">
            {t.afterwards}
          </Text>
          <View>
            <ManeuverArrow type={headline.afterNext.type} size={sizes.iconLarge} color={navy.text} />
          </View>
          <Text medium color="onNavy" numberOfLines={1} style={styles.words}>
            {headline.afterNext.instruction}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  panel: {
    overflow: 'hidden',
    borderBottomLeftRadius: corners.navy,
    borderBottomRightRadius: corners.navy,
    backgroundColor: colors.navy.fill,
  },
  main: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.lg,
  },
  emblem: { width: sizes.arrow, height: sizes.mainAction, alignItems: 'center', justifyContent: 'center' },
  words: { flex: 1 },
  inline: { lineHeight: typography.title.lineHeight },
  figure: { fontVariant: ['tabular-nums'] },
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    backgroundColor: colors.navy.raised,
  },
}));
