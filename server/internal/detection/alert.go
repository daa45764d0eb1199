package detection

import (
	"time"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
)

// tracksSubjectSuffix separates a listing's track takedown from its release takedown.
const tracksSubjectSuffix = "/tracks"

var severitiesByType = map[model.AlertType]model.Severity{
	model.AlertTakedown:     model.SeverityHigh,
	model.AlertWrongCredit:  model.SeverityMedium,
	model.AlertDetailChange: model.SeverityLow,
	model.AlertMoveMismatch: model.SeverityHigh,
}

// AlertChanges lists the alert rows to write. Updated must be written first,
// because an alert in Raised can replace one of them.
type AlertChanges struct {
	Updated []model.Alert
	Raised  []model.Alert
}

// problemKey identifies a problem, which has at most one current alert.
type problemKey struct {
	platform  model.PlatformCode
	alertType model.AlertType
	subject   string
}

func getProblemKey(alert model.Alert) problemKey {
	return problemKey{platform: alert.Platform, alertType: alert.Type, subject: alert.Subject}
}

// findings holds what the rules concluded. A problem in no list keeps its alert as it is.
type findings struct {
	present []model.Alert
	ended   []problemKey
	// withdrawn problems can no longer be evaluated, which does not show that they ended.
	withdrawn []problemKey
}

func (findings *findings) addPresent(alert model.Alert) {
	findings.present = append(findings.present, alert)
}

func (findings *findings) addEnded(alert model.Alert) {
	findings.ended = append(findings.ended, getProblemKey(alert))
}

func (findings *findings) addWithdrawn(alert model.Alert) {
	findings.withdrawn = append(findings.withdrawn, getProblemKey(alert))
}

func newAlert(kind model.AlertKind, artistID string, platform model.PlatformCode, subject string) model.Alert {
	return model.Alert{
		ArtistID:  artistID,
		Type:      kind.Type(),
		Kind:      kind,
		Platform:  platform,
		Subject:   subject,
		Severity:  severitiesByType[kind.Type()],
		State:     model.AlertOpen,
		IsCurrent: true,
	}
}

// newListingAlert gives a removal, a market block and a no-show the same subject: the release is absent.
func newListingAlert(kind model.AlertKind, listing model.Listing) model.Alert {
	alert := newAlert(kind, listing.ArtistID, listing.Platform, listing.ReleaseID)
	if kind == model.KindTrackUnplayable {
		alert.Subject += tracksSubjectSuffix
	}
	alert.ReleaseID = new(listing.ReleaseID)
	alert.Evidence.URL = lo.FromPtr(listing.Edition).URL
	return alert
}

func reconcileAlerts(currentAlerts []model.Alert, findings findings, checkID string, now time.Time) AlertChanges {
	var changes AlertChanges
	alertsByProblem := lo.KeyBy(currentAlerts, getProblemKey)
	for _, key := range findings.ended {
		if alert, exists := alertsByProblem[key]; exists {
			alert.CauseEndedAt, alert.EndedByCheckID = &now, &checkID
			changes.Updated = append(changes.Updated, alert.Withdraw(now))
		}
	}
	for _, key := range findings.withdrawn {
		if alert, exists := alertsByProblem[key]; exists {
			changes.Updated = append(changes.Updated, alert.Withdraw(now))
		}
	}
	for _, finding := range findings.present {
		finding.DetectedAt, finding.RaisedByCheckID = now, &checkID
		if alert, exists := alertsByProblem[getProblemKey(finding)]; exists {
			changes.mergeFinding(alert, finding)
		} else {
			changes.Raised = append(changes.Raised, finding)
		}
	}
	return changes
}

// mergeFinding notifies the user about a known problem only when it has a new fact.
func (changes *AlertChanges) mergeFinding(alert, finding model.Alert) {
	endedFacts, newFacts := lo.Difference(listFacts(alert.Evidence), listFacts(finding.Evidence))
	hasNewFact := len(newFacts) > 0 && !alert.Evidence.IsExpired
	hasNewURL := finding.Evidence.URL != "" && finding.Evidence.URL != alert.Evidence.URL

	if alert.Kind != finding.Kind || (hasNewFact && alert.State != model.AlertOpen) {
		changes.Updated = append(changes.Updated, alert.Withdraw(finding.DetectedAt))
		changes.Raised = append(changes.Raised, finding)
		return
	}
	if hasNewFact {
		alert.DetectedAt, alert.RaisedByCheckID, alert.ReadAt = finding.DetectedAt, finding.RaisedByCheckID, nil
	}
	if len(endedFacts) > 0 || len(newFacts) > 0 || hasNewURL {
		alert.Severity, alert.Evidence = finding.Severity, finding.Evidence
		changes.Updated = append(changes.Updated, alert)
	}
}
