import type { ReactElement } from 'react';
import { IconButton } from '../common/IconButton';
import { FramedInput } from './FramedInput';

interface SearchInputProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchInput({
  label,
  value,
  onChangeText,
}: SearchInputProps): ReactElement {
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
      placeholder={label}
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
