import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Text } from '@/components/ui/text';
import { radii, typography } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';
import { useStandIns } from '@/dev/use-stand-ins';

const LENGTH = 132;
const THICKNESS = typography.small.lineHeight;

/** Opens the dev menu. It is narrower than the page gutter, so it covers no control. */
export function DevMenuHandle(): ReactElement {
  const styles = useStyles();
  const hasStandIns = useStandIns().length > 0;

  return (
    <Pressable
      testID="dev-control"
      accessibilityRole="button"
      accessibilityLabel="Dev menu"
      onPress={() => router.navigate('/dev-menu')}
      style={styles.handle}
    >
      <Text variant="small" color="accentSecondary" align="center" allowFontScaling={false}>
        {hasStandIns ? 'Dev · sample data' : 'Dev menu'}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  handle: {
    position: 'absolute',
    top: '20%',
    right: 0,
    width: LENGTH,
    borderTopLeftRadius: radii.small,
    borderTopRightRadius: radii.small,
    backgroundColor: colors.accentSecondaryTint,
    transform: [{ translateX: (LENGTH - THICKNESS) / 2 }, { rotate: '-90deg' }],
  },
}));
