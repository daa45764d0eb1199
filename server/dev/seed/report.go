package seed

import (
	"encoding/json"
	"fmt"
	"strings"

	"github.com/samber/lo"

	"stillspin.app/server/internal/alerttext"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/reference"
	"stillspin.app/server/internal/reports"
)

const reportBodyFormat = `Hello,

%s. I noticed on %s and did not request a takedown.

Artist: %s
%s

Please tell me why, and deliver again with the same UPC and ISRCs.

Thank you`

var reportStepsByState = map[model.ReportState]int{model.ReportDraft: 3, model.ReportSentByUser: 4}

// createReport stores the missing-release report that a user would write for group.
func (h *history) createReport(state model.ReportState, group model.AlertGroup, titles ...string) {
	if h.err != nil {
		return
	}
	releases := lo.Map(titles, func(title string, _ int) model.Release { return h.releasesByTitle[title] })
	distributor, _ := reference.FindDistributor(*h.artist.DistributorID)
	facts, err := json.Marshal(struct {
		HasNotRequestedTakedown bool              `json:"hasNotRequestedTakedown"`
		Recordings              []model.Recording `json:"recordings,omitempty"`
	}{true, group.FirstAlert.Evidence.Recordings})
	h.recordError(err)
	h.recordError(h.app.Reports.Create(h.ctx, h.artist.AccountID, reports.Creation{
		ID: model.NewID(), ArtistID: h.artist.ID, Kind: model.ReportMissingRelease, AlertGroupID: &group.ID,
		Update: reports.Update{
			ReleaseIDs:     new(lo.Map(releases, func(release model.Release, _ int) string { return release.ID })),
			Platforms:      &group.Platforms,
			Step:           new(reportStepsByState[state]),
			State:          &state,
			Facts:          new(json.RawMessage(facts)),
			DeliveryMethod: new(lo.Ternary(distributor.SupportEmail == "", model.DeliveryForm, model.DeliveryEmail)),
			Recipient:      &distributor.SupportEmail,
			Subject:        new(alerttext.DescribeGroup(group).Title),
			Body:           new(formatReportBody(h.artist, group, releases)),
		},
	}))
}

func formatReportBody(artist model.Artist, group model.AlertGroup, releases []model.Release) string {
	releaseLines := lo.Map(releases, func(release model.Release, _ int) string {
		return fmt.Sprintf("%s: UPC %s, first released %s", release.Title, release.UPC, alerttext.FormatReleaseDate(release.OriginalDate))
	})
	return fmt.Sprintf(reportBodyFormat,
		alerttext.DescribeGroup(group).Title, alerttext.FormatTime(group.DetectedAt), artist.Name, strings.Join(releaseLines, "\n"))
}
