import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { markLeftToRight } from '../formatters/textDirection';

/** Sets the direction of mixed text with Unicode marks, because Android ignores `writingDirection`. */
export function BidirectionalText({
  children,
  ...textProps
}: TextProps): ReactElement {
  return (
    <Text {...textProps}>
      {typeof children === 'string' ? markLeftToRight(children) : children}
    </Text>
  );
}
