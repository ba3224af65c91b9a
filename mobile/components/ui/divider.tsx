import type { ReactElement } from 'react';
import { View } from 'react-native';

import { sizes } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { alignSelf: 'stretch', height: sizes.border, backgroundColor: colors.borderSubtle },
}));
