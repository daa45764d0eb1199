import type { ReactElement } from 'react';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { IconButton } from '../common/IconButton';
import { FramedInput } from './FramedInput';

interface SearchInputProps {
  /** Also the placeholder, where there is room for it. */
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchInput({
  label,
  value,
  onChangeText,
}: SearchInputProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const clearButton = (
    <IconButton
      icon="close-circle"
      label="Clear search"
      color="textSecondary"
      size={20}
      onPress={() => onChangeText('')}
    />
  );
  return (
    <FramedInput
      role="searchbox"
      aria-label={label}
      placeholder={isNarrow ? 'Search' : label}
      icon="magnify"
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={value === '' ? undefined : clearButton}
    />
  );
}
