import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { formatCoverage, RELEASE_TYPE_LABELS } from '../../formatters/releases';
import { formatCount } from '../../formatters/text';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useDistributor } from '../../hooks/useReferenceData';
import type { Release } from '../../model/release';
import { Column, Fill, WrappingRow } from '../../theme/layout';
import { Caption, Heading, Title } from '../../theme/typography';
import { CoverArt } from '../common/CoverArt';
import { WrappingCell } from '../common/WrappingCell';
import { CoverageBar } from './CoverageBar';

/** A longer title would fill the screen at the heading's size. */
const MAX_HEADING_LENGTH = 30;
const MIN_SUMMARY_WIDTH = 150;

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
    <WrappingRow $gap="lg">
      <CoverCell>
        <CoverArt coverUrl={release.coverUrl} size={isNarrow ? 88 : 120} />
      </CoverCell>
      <WrappingCell minWidth={MIN_SUMMARY_WIDTH}>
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
      </WrappingCell>
    </WrappingRow>
  );
}

const CoverCell = styled.View`
  align-self: flex-start;
`;
