import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import {
  formatCoverage,
  formatTypeAndDate,
  getCoverageColor,
} from '../../formatters/releases';
import type { Release } from '../../model/release';
import { Column, Fill, Row } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { Caption, RowTitle } from '../../theme/typography';
import { CoverArt } from '../common/CoverArt';
import { Touchable } from '../common/Touchable';
import { CoverageBar } from './CoverageBar';

export const RELEASE_COVER_SIZE = 72;
const TITLE_LINE_COUNT = 2;

export function ReleaseRow({ release }: { release: Release }): ReactElement {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const typeAndDate = formatTypeAndDate(release);
  const coverage = formatCoverage(release);
  return (
    <Touchable
      aria-label={`${release.title}, ${typeAndDate}, ${coverage}`}
      onPress={() =>
        navigation.navigate('ReleaseDetail', { releaseId: release.id })
      }
    >
      <Layout $gap="md">
        <CoverArt coverUrl={release.coverUrl} size={RELEASE_COVER_SIZE} />
        <Fill $gap="sm">
          <Column>
            <RowTitle numberOfLines={Math.round(TITLE_LINE_COUNT * fontScale)}>
              {release.title}
            </RowTitle>
            <Caption>{typeAndDate}</Caption>
          </Column>
          <Column $gap="xs">
            <CoverageBar release={release} />
            <Caption $color={getCoverageColor(release)}>{coverage}</Caption>
          </Column>
        </Fill>
      </Layout>
    </Touchable>
  );
}

const Layout = styled(Row)`
  align-items: flex-start;
  padding: ${spacing.md}px 0;
`;
