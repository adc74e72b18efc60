import type { ReactElement } from 'react';
import { View } from 'react-native';
import { corners, makeStyles, sizes, spacing, useColors } from '@/theme';
import { type Action, Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Heading, Text } from './Text';

interface EmptyProps {
  icon: IconName;
  title: string;
  text: string;
  action?: Action;
  testID?: string;
}

export function Empty({ icon, title, text, action, testID }: EmptyProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View testID={testID} style={styles.empty}>
      <View style={styles.disc}>
        <Icon name={icon} size={sizes.tile} color={colors.accent} />
      </View>
      <Heading center>{title}</Heading>
      <Text variant="detail" color="soft" center>
        {text}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  empty: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
  disc: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.mainAction,
    height: sizes.mainAction,
    marginBottom: spacing.sm,
    borderRadius: corners.round,
    backgroundColor: colors.tint,
  },
  action: { marginTop: spacing.md },
}));
