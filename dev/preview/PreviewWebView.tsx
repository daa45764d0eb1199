import { useEffect, type ReactElement } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { Icon } from '../../components/common/Icon';
import { ScrollContent } from '../../components/common/ScrollContent';
import type { WebViewProps } from '../../services/types';
import { Fill, Panel, Row } from '../../theme/layout';
import { BodyStrong, Caption } from '../../theme/typography';

/** Platforms forbid framing, so the preview links to the page instead of showing it. */
export function PreviewWebView({
  url,
  onProgress,
}: WebViewProps): ReactElement {
  useEffect(() => onProgress(1), [onProgress]);

  return (
    <ScrollContent>
      <EmptyState
        icon="cellphone-link"
        title="On a phone, the page opens here"
        message="The browser preview can't embed it, so use this link instead."
      />
      <a href={url} target="_blank" rel="noreferrer" style={LINK_STYLE}>
        <Panel>
          <Row $gap="md">
            <Fill $gap="xs">
              <BodyStrong $color="link">Open in a new tab</BodyStrong>
              <Caption>{url}</Caption>
            </Fill>
            <Icon name="open-in-new" color="link" />
          </Row>
        </Panel>
      </a>
    </ScrollContent>
  );
}

const LINK_STYLE = { textDecoration: 'none' };
