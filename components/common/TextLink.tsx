import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Row } from '../../theme/layout';
import { CaptionStrong } from '../../theme/typography';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface TextLinkProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  isDisabled?: boolean;
  maxFontScale?: number;
}

/** A small secondary action that is only as wide as its label. */
export function TextLink({
  label,
  onPress,
  icon,
  isDisabled,
  maxFontScale,
}: TextLinkProps): ReactElement {
  return (
    <Target aria-label={label} disabled={isDisabled} onPress={() => onPress()}>
      <Row $gap="xs">
        {icon && <Icon name={icon} color="link" size={18} />}
        <CaptionStrong $color="link" maxFontSizeMultiplier={maxFontScale}>
          {label}
        </CaptionStrong>
      </Row>
    </Target>
  );
}

const Target = styled(Touchable)`
  max-width: 100%;
`;
