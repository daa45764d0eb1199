import type { ReactElement } from 'react';
import { REPORT_KIND_LABELS } from '../../formatters/reports';
import type { ReportKind } from '../../model/report';
import { Column, Panel, Tile } from '../../theme/layout';
import { Body, Heading } from '../../theme/typography';
import { Icon } from '../common/Icon';
import { PressableRow } from '../common/ListRow';
import { ScrollContent } from '../common/ScrollContent';
import { REPORT_KIND_ICONS } from './reportAppearance';

const KIND_CHOICES: { kind: ReportKind; description: string }[] = [
  {
    kind: 'missing_release',
    description: "My release is gone, won't play or never went live.",
  },
  {
    kind: 'copy',
    description: 'Someone uploaded my recording without permission.',
  },
  {
    kind: 'wrong_profile',
    description:
      "Another artist's music is on my profile, or mine is on theirs.",
  },
  {
    kind: 'wrong_details',
    description: 'A title, date or artist name is wrong.',
  },
];

export function KindPicker({
  onSelect,
}: {
  onSelect(kind: ReportKind): void;
}): ReactElement {
  return (
    <ScrollContent>
      <Column $gap="xs">
        <Heading>What went wrong?</Heading>
        <Body $color="textSecondary">
          We write the draft. You send it yourself.
        </Body>
      </Column>
      {KIND_CHOICES.map(({ kind, description }) => (
        <Panel key={kind}>
          <PressableRow
            title={REPORT_KIND_LABELS[kind]}
            isTitleStrong
            subtitle={description}
            leading={
              <Tile $size={48}>
                <Icon name={REPORT_KIND_ICONS[kind]} color="link" size={26} />
              </Tile>
            }
            onPress={() => onSelect(kind)}
          />
        </Panel>
      ))}
    </ScrollContent>
  );
}
