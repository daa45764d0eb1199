import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { PLATFORM_NAMES } from '../../formatters/platforms';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useIsTextOnlyLayout } from '../../hooks/useIsTextOnlyLayout';
import type { PlatformCode } from '../../model/platform';
import { Fill, Row } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { Body, Caption } from '../../theme/typography';
import { PLATFORM_TILE_SIZE, PlatformTile } from './PlatformMark';
import { StateLabel, type StateLabelProps } from './StateLabel';

interface PlatformStatusRowProps {
  platform: PlatformCode;
  state: StateLabelProps;
  notes: readonly string[];
  trailing?: ReactNode;
}

export function PlatformStatusRow({
  platform,
  state,
  notes,
  trailing,
}: PlatformStatusRowProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const isTextOnly = useIsTextOnlyLayout();
  const stateLabel = <StateLabel {...state} />;
  // Below the name is the first note or, without room beside the name, the state.
  const firstNote = notes[0] ? <Caption>{notes[0]}</Caption> : null;
  const otherNotes = isNarrow ? notes : notes.slice(1);
  return (
    <Layout>
      <Summary $gap="md">
        {!isTextOnly && (
          <SideCell>
            <PlatformTile platform={platform} />
          </SideCell>
        )}
        <NameCell>
          <Body>{PLATFORM_NAMES[platform]}</Body>
          {isNarrow ? stateLabel : firstNote}
        </NameCell>
        <SideCell $gap="md">
          {!isNarrow && stateLabel}
          {trailing}
        </SideCell>
      </Summary>
      {otherNotes.map(note => (
        <Note
          key={note}
          $indent={isTextOnly ? 0 : PLATFORM_TILE_SIZE + spacing.md}
        >
          {note}
        </Note>
      ))}
    </Layout>
  );
}

const Layout = styled.View`
  padding: ${spacing.sm}px 0;
`;

const Summary = styled(Row)`
  align-items: stretch;
`;

// As high as two lines of text, so that it stays in position when a note wraps.
const SideCell = styled(Row)`
  height: 40px;
`;

const NameCell = styled(Fill)`
  justify-content: center;
`;

const Note = styled(Caption)<{ $indent: number }>`
  margin-left: ${({ $indent }) => $indent}px;
`;
