import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/theme';

import { Card } from './card';
import { Divider } from './divider';
import { Text } from './text';

interface ListGroupProps {
  title?: string;
  /** A caption below the rows. */
  footnote?: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A card with a divider between its children. */
export function ListGroup({ title, footnote, children, style }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.group, style]}>
      {title ? (
        <Text variant="overline" accessibilityRole="header" style={styles.title}>
          {title}
        </Text>
      ) : null}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote ? <Text variant="caption">{footnote}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
  title: { marginTop: spacing.xs },
  card: { padding: 0, overflow: 'hidden' },
});
