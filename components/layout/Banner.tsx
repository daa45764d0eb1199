import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  MAX_HEADER_FONT_SCALE,
  SCREEN_MARGIN,
  spacing,
} from '../../theme/metrics';
import { Notice, type MessageProps } from '../common/ResultMessage';

export function AnnouncedBanner(props: MessageProps): ReactElement {
  // Every mounted screen has the banner, and `aria-live` has no effect on iOS.
  const isFocused = useIsFocused();
  useAnnouncement(isFocused ? props.title : undefined);
  return <Banner {...props} />;
}

export function Banner(props: MessageProps): ReactElement {
  return (
    <BannerMargin>
      <Notice {...props} maxFontScale={MAX_HEADER_FONT_SCALE} />
    </BannerMargin>
  );
}

const BannerMargin = styled.View`
  padding: 0 ${SCREEN_MARGIN}px ${spacing.md}px;
`;
