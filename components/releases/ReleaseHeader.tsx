import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { formatReleaseDate } from '../../formatters/dates';
import { formatCoverage, RELEASE_TYPE_LABELS } from '../../formatters/releases';
import { formatCount } from '../../formatters/text';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useDistributor } from '../../hooks/useReferenceData';
import type { Release } from '../../model/release';
import { Column, Fill, Panel, Row } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { Body, Caption, Heading, Title } from '../../theme/typography';
import { CopyButton } from '../common/CopyButton';
import { CoverArt } from '../common/CoverArt';
import { CoverageBar } from './CoverageBar';

/** A longer title would fill the screen at the heading's size. */
const MAX_HEADING_LENGTH = 30;

export function ReleaseHeader({ release }: { release: Release }): ReactElement {
  const distributor = useDistributor(release.distributorId);
  const isNarrow = useIsNarrowLayout();
  const trackCount = release.recordings.length;
  const TitleText =
    isNarrow || release.title.length > MAX_HEADING_LENGTH ? Title : Heading;
  const facts = [
    RELEASE_TYPE_LABELS[release.type],
    trackCount > 0 && formatCount(trackCount, 'track'),
    distributor?.name,
  ];
  return (
    <Row $gap="lg">
      <CoverArt coverUrl={release.coverUrl} size={isNarrow ? 88 : 120} />
      <Fill $gap="md">
        <Column>
          <TitleText role="heading">{release.title}</TitleText>
          <Caption>{facts.filter(Boolean).join(' · ')}</Caption>
        </Column>
        <Column $gap="xs">
          <CoverageBar release={release} />
          <Caption $color="textPrimary">{formatCoverage(release)}</Caption>
        </Column>
      </Fill>
    </Row>
  );
}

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
  column-gap: ${spacing.lg}px;
  padding: ${spacing.sm}px ${spacing.lg}px;
`;

const Fact = styled(Row)`
  flex-grow: 1;
`;
