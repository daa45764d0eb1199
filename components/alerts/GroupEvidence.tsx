import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { PLATFORM_NAMES } from '../../formatters/platforms';
import { useGroupAlerts } from '../../hooks/useAlerts';
import { listDescribedAlerts, type AlertGroup } from '../../model/alert';
import { Row } from '../../theme/layout';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { Caption } from '../../theme/typography';
import { Chip } from '../common/Chip';
import { QueryStatus } from '../common/QueryFallback';
import { Section } from '../common/Section';
import { SkeletonRows } from '../common/Skeleton';
import { AffectedReleaseList } from './AffectedReleaseList';
import { AlertEvidence } from './AlertEvidence';

/** A group's releases, and the evidence for the first of them on a chosen platform. */
export function GroupEvidence({ group }: { group: AlertGroup }): ReactElement {
  const { firstAlert } = group;
  const query = useGroupAlerts(group);
  const [selectedId, setSelectedId] = useState<string>();

  const alerts = listDescribedAlerts(group, query.data ?? [firstAlert]);
  const platformAlerts = alerts.filter(
    ({ releaseId }) => releaseId === firstAlert.releaseId,
  );
  const otherAlerts = alerts.filter(alert => !platformAlerts.includes(alert));
  const selectedAlert =
    platformAlerts.find(({ id }) => id === selectedId) ??
    platformAlerts[0] ??
    firstAlert;

  return (
    <>
      {group.releaseCount > 1 && (
        <Section title="Affected releases">
          {query.data ? (
            <AffectedReleaseList alerts={[...platformAlerts, ...otherAlerts]} />
          ) : (
            <QueryStatus
              query={query}
              subject="the affected releases"
              skeleton={<SkeletonRows rowCount={3} tileSize={40} />}
            />
          )}
        </Section>
      )}
      <Section title="Evidence">
        {group.releaseCount > 1 && (
          <Caption>
            {`For ${firstAlert.releaseTitle} on ${PLATFORM_NAMES[selectedAlert.platform]}. Open another release for its own history.`}
          </Caption>
        )}
        {platformAlerts.length > 1 && (
          <FullWidthScroller>
            <Row $gap="sm" role="radiogroup" aria-label="Platform">
              {platformAlerts.map(({ id, platform }) => (
                <Chip
                  key={id}
                  role="radio"
                  label={PLATFORM_NAMES[platform]}
                  isSelected={id === selectedAlert.id}
                  onPress={() => setSelectedId(id)}
                />
              ))}
            </Row>
          </FullWidthScroller>
        )}
        <AlertEvidence alert={selectedAlert} />
      </Section>
    </>
  );
}

const FullWidthScroller = styled.ScrollView.attrs({
  horizontal: true,
  showsHorizontalScrollIndicator: false,
  contentContainerStyle: { paddingHorizontal: SCREEN_MARGIN },
})`
  margin: 0 -${SCREEN_MARGIN}px;
`;
