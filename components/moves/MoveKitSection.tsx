import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { useServices } from '../../contexts/RuntimeContext';
import { formatReleaseDate } from '../../formatters/dates';
import { formatRecordings } from '../../formatters/drafts/parts';
import { formatMoveKit } from '../../formatters/moves';
import { formatCount } from '../../formatters/text';
import type { MoveKit } from '../../model/move';
import { Row, WrappingRow } from '../../theme/layout';
import { Body } from '../../theme/typography';
import { CopyButton } from '../common/CopyButton';
import { Icon } from '../common/Icon';
import { ListPanel } from '../common/ListPanel';
import { ListRow } from '../common/ListRow';
import { ResultMessage } from '../common/ResultMessage';
import { Section } from '../common/Section';
import { Touchable } from '../common/Touchable';

export function MoveKitSection({ kit }: { kit: MoveKit }): ReactElement {
  const { shareSheet } = useServices();
  const share = useMutation({
    mutationFn: () => shareSheet.shareText(formatMoveKit(kit)),
  });
  const [areTracksShown, setAreTracksShown] = useState(false);
  const trackCount = formatCount(kit.recordings.length, 'track');

  return (
    <Section
      title="Move kit"
      action={{
        label: 'Share as text',
        icon: 'share-variant-outline',
        onPress: share.mutate,
      }}
    >
      {share.isError && (
        <ResultMessage
          tone="danger"
          title="Couldn't share the kit. Use the copy buttons instead."
        />
      )}
      <ListPanel>
        <KitRow label="UPC" copiedText={kit.upc}>
          <Body>{kit.upc}</Body>
        </KitRow>
        <KitRow label="Original date" copiedText={kit.originalDate}>
          <Body>{formatReleaseDate(kit.originalDate)}</Body>
        </KitRow>
        <KitRow label="ISRCs" copiedText={formatRecordings(kit.recordings)}>
          <Touchable
            aria-label={trackCount}
            aria-expanded={areTracksShown}
            onPress={() => setAreTracksShown(!areTracksShown)}
          >
            <Row $gap="sm">
              <Body>{trackCount}</Body>
              <Icon
                name={areTracksShown ? 'chevron-up' : 'chevron-down'}
                size={20}
              />
            </Row>
          </Touchable>
        </KitRow>
        {areTracksShown &&
          kit.recordings.map(({ title, isrc }, index) => (
            <ListRow
              key={index}
              title={`${index + 1}. ${title}`}
              subtitle={isrc || 'No ISRC on record'}
              trailing={
                isrc ? (
                  <CopyButton subject={`ISRC of ${title}`} text={isrc} />
                ) : undefined
              }
            />
          ))}
      </ListPanel>
    </Section>
  );
}

function KitRow({
  label,
  copiedText,
  children,
}: {
  label: string;
  copiedText: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Row $gap="md">
      <LabeledValue>
        <Body $color="textSecondary">{label}</Body>
        {children}
      </LabeledValue>
      <CopyButton subject={label} text={copiedText} />
    </Row>
  );
}

const LabeledValue = styled(WrappingRow)`
  flex: 1;
  min-height: 52px;
  align-content: center;
  justify-content: space-between;
`;
