import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { useIsTextOnlyLayout } from '../../hooks/useIsTextOnlyLayout';
import { Fill, Row } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import type { ColorName } from '../../theme/palettes';
import { Body, BodyStrong, Caption } from '../../theme/typography';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

/** Above this scale, a value beside the title would split the title's words. */
const MAX_INLINE_VALUE_FONT_SCALE = 1.4;

export interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  titleLineCount?: number;
  isTitleStrong?: boolean;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** Secondary text at the end of the row. */
  value?: string;
  /** Decorative: very large text hides it. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  titleLineCount,
  isTitleStrong,
  subtitle,
  subtitleColor,
  value,
  leading,
  trailing,
}: ListRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isTextOnly = useIsTextOnlyLayout();
  const isValueInline = fontScale <= MAX_INLINE_VALUE_FONT_SCALE;
  const TitleText = isTitleStrong ? BodyStrong : Body;
  return (
    <Layout $gap="md">
      {!isTextOnly && leading}
      <Fill>
        <TitleText $color={titleColor} numberOfLines={titleLineCount}>
          {title}
        </TitleText>
        {subtitle ? <Caption $color={subtitleColor}>{subtitle}</Caption> : null}
        {value && !isValueInline ? (
          <Body $color="textSecondary">{value}</Body>
        ) : null}
      </Fill>
      {value && isValueInline ? (
        <Value $color="textSecondary">{value}</Value>
      ) : null}
      {trailing}
    </Layout>
  );
}

export interface PressableRowProps
  extends
    ListRowProps,
    Pick<TouchableProps, 'role' | 'aria-checked' | 'isDimmed'> {
  onPress(): void;
  isDisabled?: boolean;
}

/** A row that is one control. It ends in a chevron unless `trailing` is given. */
export function PressableRow({
  onPress,
  isDisabled,
  isDimmed,
  role = 'button',
  'aria-checked': isChecked,
  trailing = <Icon name="chevron-right" />,
  ...rowProps
}: PressableRowProps): ReactElement {
  const label = [rowProps.title, rowProps.subtitle, rowProps.value]
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      isDimmed={isDimmed}
      onPress={() => onPress()}
    >
      <ListRow {...rowProps} trailing={trailing} />
    </Touchable>
  );
}

const Layout = styled(Row)`
  min-height: 52px;
  padding: ${spacing.sm}px 0;
`;

const Value = styled(Body)`
  max-width: 55%;
  text-align: right;
`;
