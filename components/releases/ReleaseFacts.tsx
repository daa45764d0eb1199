import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { formatReleaseDate } from '../../formatters/dates';
import type { Release } from '../../model/release';
import { Column, Panel, Row } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { Body, Caption } from '../../theme/typography';
import { CopyButton } from '../common/CopyButton';

export function ReleaseFacts({ release }: { release: Release }): ReactElement {
  return (
    <FactsPanel>
      <Fact $gap="md">
        <Column accessible>
          <Caption>UPC</Caption>
          <Body selectable>{release.upc}</Body>
        </Column>
        <CopyButton subject="UPC" text={release.upc} />
      </Fact>
      <Fact>
        <Column accessible>
          <Caption>Original date</Caption>
          <Body>{formatReleaseDate(release.originalDate)}</Body>
        </Column>
      </Fact>
    </FactsPanel>
  );
}

const FactsPanel = styled(Panel)`
  flex-flow: row wrap;
  gap: ${spacing.sm}px;
  padding: ${spacing.sm}px ${spacing.lg}px;
`;

const Fact = styled(Row)`
  flex-grow: 1;
`;
