import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/use-has-large-text';

import { IconButton } from './icon-button';
import { TextField, type TextFieldProps } from './text-field';

interface SearchFieldProps extends Pick<TextFieldProps, 'style' | 'autoFocus'> {
  /** The accessible name, and the placeholder unless the text size is large. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { label, value, onChangeText } = props;
  const hasLargeText = useHasLargeText();
  return (
    <TextField
      {...props}
      isLabelHidden
      placeholder={hasLargeText ? 'Search' : label}
      icon="search-outline"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            iconSize={sizes.icon}
            label="Clear search"
            color="textSecondary"
            onPress={() => onChangeText('')}
            style={styles.clearButton}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -spacing.sm },
});
