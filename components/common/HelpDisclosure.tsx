import { useState, type PropsWithChildren, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Column } from '../../theme/layout';
import { radius, spacing } from '../../theme/metrics';
import { CaptionStrong } from '../../theme/typography';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A centred button that opens a bordered explanation. */
export function HelpDisclosure({
  label,
  children,
}: PropsWithChildren<{ label: string }>): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Column>
      <Toggle
        aria-label={label}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Icon name="information-outline" color="link" size={18} />
        <CaptionStrong $color="link">{label}</CaptionStrong>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          color="link"
          size={18}
        />
      </Toggle>
      {isExpanded && <Explanation $gap="md">{children}</Explanation>}
    </Column>
  );
}

const Toggle = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.xs}px;
`;

const Explanation = styled(Column)`
  padding: ${spacing.lg}px;
  border-radius: ${radius.control}px;
  border: 1px solid ${({ theme }) => theme.colors.border};
`;
