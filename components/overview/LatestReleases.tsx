import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import {
  formatShortCoverage,
  getCoverageColor,
} from '../../formatters/releases';
import type { Artist } from '../../model/artist';
import type { Release } from '../../model/release';
import { Column } from '../../theme/layout';
import { SCREEN_MARGIN, spacing } from '../../theme/metrics';
import { Caption, CaptionStrong } from '../../theme/typography';
import { Button } from '../common/Button';
import { CoverArt } from '../common/CoverArt';
import { Section } from '../common/Section';
import { Touchable } from '../common/Touchable';
import { CoverageBar } from '../releases/CoverageBar';

const MAX_RELEASE_COUNT = 6;
const COVER_SIZE = 132;
const MAX_COVER_SIZE = 240;

interface LatestReleasesProps {
  artist: Artist;
  releases: readonly Release[];
}

export function LatestReleases({
  artist,
  releases,
}: LatestReleasesProps): ReactElement | null {
  const navigation = useNavigation();

  if (artist.releaseCount === 0) {
    return (
      <Button
        variant="filled"
        icon="open-in-new"
        label="Import on the website"
        onPress={() =>
          navigation.navigate('Website', {
            page: 'import',
            artistId: artist.id,
          })
        }
      />
    );
  }
  if (releases.length === 0) {
    return null;
  }
  return (
    <Section title="Latest releases">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.fullBleed}
        contentContainerStyle={styles.content}
      >
        {releases.slice(0, MAX_RELEASE_COUNT).map(release => (
          <ReleaseCard key={release.id} release={release} artist={artist} />
        ))}
      </ScrollView>
    </Section>
  );
}

interface ReleaseCardProps {
  release: Release;
  artist: Artist;
}

function ReleaseCard({ release, artist }: ReleaseCardProps): ReactElement {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const size = Math.min(COVER_SIZE * fontScale, MAX_COVER_SIZE);
  const coverage = formatShortCoverage(release, artist);
  return (
    <Card
      $width={size}
      aria-label={`${release.title}, ${coverage}`}
      onPress={() =>
        navigation.navigate('ReleaseDetail', { releaseId: release.id })
      }
    >
      <CoverArt coverUrl={release.coverUrl} size={size} />
      <CoverageBar release={release} />
      <Column>
        <CaptionStrong $color="textPrimary" numberOfLines={1}>
          {release.title}
        </CaptionStrong>
        <Caption $color={getCoverageColor(release)}>{coverage}</Caption>
      </Column>
    </Card>
  );
}

const Card = styled(Touchable)<{ $width: number }>`
  width: ${({ $width }) => $width}px;
  justify-content: flex-start;
  gap: ${spacing.sm}px;
`;

const styles = StyleSheet.create({
  fullBleed: { marginHorizontal: -SCREEN_MARGIN },
  content: { paddingHorizontal: SCREEN_MARGIN, gap: spacing.md },
});
