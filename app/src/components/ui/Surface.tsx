import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { corners, makeStyles, spacing, strokes } from '@/theme';
import { Heading, Text } from './Text';

/** The bordered card. */
export function Surface({ padded = true, style, ...rest }: ViewProps & { padded?: boolean }): ReactElement {
  const styles = useStyles();
  return <View {...rest} style={[styles.surface, padded && styles.padded, style]} />;
}

/** A card of rows, with a line between each two. */
export function Rows({ children, ...rest }: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <Surface {...rest} padded={false}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
    </Surface>
  );
}

interface SectionProps {
  title: string;
  /** Small print under the content. */
  note?: string;
  children: ReactNode;
  testID?: string;
}

export function Section({ title, note, children, testID }: SectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View testID={testID} style={styles.section}>
      <Heading>{title}</Heading>
      {children}
      {!!note && (
        <Text variant="fine" color="soft">
          {note}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  surface: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: strokes.thin,
    borderRadius: corners.surface,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  divided: { borderTopWidth: strokes.thin, borderColor: colors.border },
  section: { gap: spacing.md, marginTop: spacing.sm },
}));
