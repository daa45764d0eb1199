import { useState, type ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';
import { useAlertGroups } from '../../hooks/useAlerts';
import { useIsReadOnly } from '../../hooks/usePlan';
import {
  useReportAlerts,
  useReportCatalog,
} from '../../hooks/useReportSources';
import type { ReportKind } from '../../model/report';
import {
  createReport,
  findUnsentReport,
  getAlertOrigin,
  getReleaseOrigin,
  reopenReport,
} from '../../model/drafts/reportCreation';
import type { ReportCatalog } from '../../model/drafts/reportSources';
import type {
  AccountParamList,
  AccountScreenProps,
} from '../../navigation/routes';
import { QueryFallback } from '../common/QueryFallback';
import { FormSkeleton } from '../fields/FormSkeleton';
import { ModalScreen } from '../layout/ModalScreen';
import { KindPicker } from './KindPicker';
import { ReadOnlyDraft } from './ReadOnlyDraft';
import { ReportWizard } from './ReportWizard';

export function ReportWizardScreen({
  route,
}: AccountScreenProps<'ReportWizard'>): ReactElement {
  const { catalog, query } = useReportCatalog();
  const isReadOnly = useIsReadOnly();

  if (!catalog) {
    return (
      <ModalScreen title="Report">
        <QueryFallback
          query={query}
          subject="this report"
          skeleton={<FormSkeleton />}
        />
      </ModalScreen>
    );
  }
  if (isReadOnly) {
    return (
      <ReadOnlyDraft report={findUnsentReport(catalog.reports, route.params)} />
    );
  }
  return <ReportEntry catalog={catalog} params={route.params} />;
}

interface ReportEntryProps {
  catalog: ReportCatalog;
  params: AccountParamList['ReportWizard'];
}

/** Gives the wizard its report: a stored draft, one made from an alert, or one of the kind that the user picks. */
function ReportEntry({ catalog, params }: ReportEntryProps): ReactElement {
  const artistId = catalog.artist.id;
  const alertsQuery = useReportAlerts(artistId, params.alertGroupId);
  const { data: openGroups = [] } = useAlertGroups({ artistId, state: 'open' });
  const [savedReport] = useState(() =>
    findUnsentReport(catalog.reports, params),
  );
  const [report, setReport] = useState(
    () => savedReport && reopenReport(savedReport, catalog),
  );

  const alertOrigin = getAlertOrigin(alertsQuery.data ?? []);
  if (!report && alertOrigin) {
    setReport(createReport(createUuid(), alertOrigin, catalog));
  }

  function startReport(kind: ReportKind): void {
    const release = catalog.releases.find(({ id }) => id === params.releaseId);
    setReport(
      createReport(
        createUuid(),
        getReleaseOrigin(kind, release, openGroups),
        catalog,
      ),
    );
  }

  if (report) {
    const canChangeKind = !savedReport && !params.alertGroupId;
    return (
      <ReportWizard
        initialDraft={{ report, savedReport }}
        catalog={catalog}
        onChangeKind={canChangeKind ? () => setReport(undefined) : undefined}
      />
    );
  }
  return (
    <ModalScreen title="New report">
      {params.alertGroupId && !alertsQuery.data ? (
        <QueryFallback
          query={alertsQuery}
          subject="this alert's releases"
          skeleton={<FormSkeleton />}
        />
      ) : (
        <KindPicker onSelect={startReport} />
      )}
    </ModalScreen>
  );
}
