package notify

import (
	"context"
	"fmt"

	"github.com/samber/lo"

	"stillspin.app/server/internal/alerttext"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/reference"
	"stillspin.app/server/internal/store"
)

// These limits keep an email readable, and below the 102 KB at which Gmail clips it.
const (
	maxSectionCount = 6
	maxRowCount     = 10
)

const appLinkLabel = "Open in Stillspin"

var emailColors = map[string]string{"danger": "#b92b26", "warning": "#7f5a00", "success": "#12703f"}

type checkEmailContent struct {
	ArtistName       string
	Sections         []emailSection
	OmittedItemCount int
}

type emailSection struct {
	alerttext.Text
	Label string
	// Tone is a key of emailColors and a class of the dark theme.
	Tone            string
	CoverURL        string
	RowsHeading     string
	Rows            []alerttext.EvidenceRow
	OmittedRowCount int
	Advice          string
	Link            link
}

// GetColor returns the light theme's colour of the section's label.
func (section emailSection) GetColor() string {
	return emailColors[section.Tone]
}

func (outbox *Outbox) sendCheckEmail(ctx context.Context, tx *store.Store, account model.Account, entry model.OutboxEntry) error {
	if !account.Prefs.EmailAlerts || account.DeletionRequestedAt != nil {
		return nil
	}
	content, err := loadDigest(ctx, tx, entry)
	if err != nil || len(content.Items) == 0 {
		return err
	}
	publicURL := outbox.dependencies.PublicURL
	sections := lo.Map(lo.Take(content.Items, maxSectionCount), func(item digestItem, _ int) emailSection {
		return buildSection(publicURL, content.Artist, item)
	})
	return outbox.dependencies.Mailer.sendEmail(ctx, account.Email, email{
		ID:             entry.ID,
		Subject:        formatCheckSubject(content),
		TemplateName:   "check",
		UnsubscribeURL: publicURL + "/web/unsubscribe?token=" + CreateUnsubscribeToken(outbox.dependencies.Secret, account.ID),
		Content: checkEmailContent{
			ArtistName:       alerttext.CollapseWhitespace(content.Artist.Name),
			Sections:         sections,
			OmittedItemCount: len(content.Items) - len(sections),
		},
	})
}

func formatCheckSubject(content digest) string {
	subject := alerttext.MarkLeftToRight(content.Artist.Name) + ": " + content.Items[0].Title
	if otherCount := len(content.Items) - 1; otherCount > 0 {
		return fmt.Sprintf("%s, and %s", subject, alerttext.FormatCount(otherCount, "more update"))
	}
	return subject
}

func buildSection(publicURL string, artist model.Artist, item digestItem) emailSection {
	section := emailSection{Text: item.Text, Label: "Good news", Tone: "success"}
	if coverKey := lo.FromPtr(item.Release).CoverKey; coverKey != "" {
		section.CoverURL = publicURL + model.GetCoverPath(coverKey)
	}
	if item.isLaunch() {
		section.Link = link{Label: appLinkLabel, URL: publicURL + "/open/releases/" + item.Release.ID}
		return section
	}
	section.Link = link{Label: appLinkLabel, URL: publicURL + "/open/alert-groups/" + item.Group.ID}
	if item.IsProblem {
		section.Label = alerttext.GetTypeLabel(item.Group.Type) + " · " + alerttext.GetSeverityLabel(item.Group.Severity)
		section.Tone = "warning"
		if item.Group.Severity == model.SeverityHigh {
			section.Tone = "danger"
		}
		section.Advice = alerttext.GetAdvice(item.Group, reference.GetGroupDistributorName(item.Group, artist.DistributorID))
	}
	heading, rows := listSectionRows(item)
	section.RowsHeading = heading
	section.Rows = lo.Take(rows, maxRowCount)
	section.OmittedRowCount = len(rows) - len(section.Rows)
	return section
}

// listSectionRows gives a group of several releases one row per release instead of one per alert.
func listSectionRows(item digestItem) (heading string, rows []alerttext.EvidenceRow) {
	if item.Group.ReleaseCount > 1 {
		alertsByRelease := lo.PartitionBy(item.Alerts, func(alert model.Alert) string { return *alert.ReleaseID })
		return "Releases", lo.Map(alertsByRelease, buildReleaseRow)
	}
	if len(item.Group.Platforms) > 1 {
		rows = append(rows, alerttext.EvidenceRow{Label: "Platforms", Value: alerttext.JoinPlatformNames(item.Group.Platforms)})
	}
	if item.IsProblem {
		rows = append(rows, alerttext.ListEvidence(*item.Group.FirstAlert)...)
	}
	return "Evidence", rows
}

func buildReleaseRow(alerts []model.Alert, _ int) alerttext.EvidenceRow {
	return alerttext.EvidenceRow{
		Label: alerttext.CollapseWhitespace(alerts[0].Release.Title),
		Value: alerttext.FormatPlatforms(alerttext.SummarizeAlerts(alerts).Platforms),
	}
}
