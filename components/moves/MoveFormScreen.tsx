import type { ReactElement } from 'react';
import { useCurrentArtist } from '../../contexts/WorkspaceContext';
import { useDistributors } from '../../hooks/useReferenceData';
import { useReleases } from '../../hooks/useReleases';
import type { AccountScreenProps } from '../../navigation/routes';
import { QueryFallback } from '../common/QueryFallback';
import { FormSkeleton } from '../fields/FormSkeleton';
import { ModalScreen } from '../layout/ModalScreen';
import { MoveForm } from './MoveForm';

export function MoveFormScreen({
  navigation,
  route,
}: AccountScreenProps<'MoveForm'>): ReactElement {
  const releasesQuery = useReleases(useCurrentArtist().id);
  const distributorsQuery = useDistributors();

  return (
    <ModalScreen title="Move Guard">
      {releasesQuery.data && distributorsQuery.data ? (
        <MoveForm
          initialValues={route.params}
          releases={releasesQuery.data}
          distributors={distributorsQuery.data}
          onOpenMove={move =>
            navigation.replace('MoveDetail', { moveId: move.id })
          }
        />
      ) : (
        <QueryFallback
          query={releasesQuery.data ? distributorsQuery : releasesQuery}
          subject="this form"
          skeleton={<FormSkeleton />}
        />
      )}
    </ModalScreen>
  );
}
