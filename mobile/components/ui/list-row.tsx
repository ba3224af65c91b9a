import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { radii, sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';

import { Icon, type IconName } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

const ICON_TILE_SIZE = 34;
const ICON_SIZE = 18;

interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  subtitle?: string;
  /** Secondary text at the end of the row. */
  value?: string;
  icon?: IconName;
  /** Replaces the chevron; pass null for none. */
  trailing?: ReactNode;
  isDestructive?: boolean;
}

/** A row of a `ListGroup`: a button with a chevron if it has `onPress`, otherwise static. */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={ICON_SIZE} color="textSecondary" />,
  isDestructive = false,
  ...touchableProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {icon && (
        <View style={styles.iconTile}>
          <Icon name={icon} size={ICON_SIZE} color={isDestructive ? 'error' : 'accent'} />
        </View>
      )}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <Text color={isDestructive ? 'error' : 'text'} style={styles.wrapping}>
            {title}
          </Text>
          {value ? (
            <Text variant="caption" style={styles.wrapping}>
              {value}
            </Text>
          ) : null}
        </View>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      {touchableProps.isLoading ? <Spinner /> : trailing}
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={styles.row} {...touchableProps}>
      {content}
    </Touchable>
  ) : (
    <View accessible={!trailing} style={styles.row}>
      {content}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  iconTile: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    backgroundColor: colors.accentTint,
  },
  text: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  wrapping: { flexShrink: 1 },
}));
