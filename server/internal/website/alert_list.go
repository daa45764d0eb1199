package website

import (
	"net/url"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/samber/lo"

	"stillspin.app/server/internal/alerttext"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
	"stillspin.app/server/internal/triage"
)

var alertStates = []model.AlertState{model.AlertOpen, model.AlertResolved, model.AlertDismissed}

type alertRow struct {
	model.AlertGroup
	Text alerttext.Text
	// ArtistName is empty when the list shows one artist.
	ArtistName string
}

type alertListView struct {
	ArtistID    string
	State       model.AlertState
	ArtistLinks []navigationLink
	StateLinks  []navigationLink
	UnreadRows  []alertRow
	ReadRows    []alertRow
	Pagination  pagination
	// LoadedAt keeps "Mark all read" from marking alerts that arrived after the page.
	LoadedAt string
}

func (s *server) listAlerts(c *gin.Context) error {
	ctx, accountID := c.Request.Context(), getAccount(c).ID
	view := alertListView{ArtistID: c.Query("artist"), State: model.AlertOpen, LoadedAt: s.Now().Format(time.RFC3339Nano)}
	if state := model.AlertState(c.Query("state")); lo.Contains(alertStates, state) {
		view.State = state
	}
	artists, err := s.Store.ListArtistNames(ctx, accountID)
	if err != nil {
		return err
	}
	namesByID := lo.SliceToMap(artists, func(artist model.Artist) (string, string) { return artist.ID, artist.Name })
	if view.ArtistID != "" && !lo.HasKey(namesByID, view.ArtistID) {
		return model.ErrNotFound
	}
	groups, err := s.Store.ListAlertGroups(ctx, accountID, store.AlertFilter{ArtistID: view.ArtistID, State: view.State}, getPageRequest(c))
	if err != nil {
		return err
	}

	for _, group := range groups.Items {
		row := alertRow{AlertGroup: group, Text: alerttext.DescribeGroup(group)}
		if len(artists) > 1 && view.ArtistID == "" {
			row.ArtistName = namesByID[group.ArtistID]
		}
		if group.ReadAt == nil {
			view.UnreadRows = append(view.UnreadRows, row)
		} else {
			view.ReadRows = append(view.ReadRows, row)
		}
	}
	view.ArtistLinks = buildArtistFilter(c, artists)
	view.StateLinks = lo.Map(alertStates, func(state model.AlertState, _ int) navigationLink {
		return navigationLink{Label: lo.Capitalize(string(state)), Path: buildListPath(c, "state", string(state)), IsCurrent: state == view.State}
	})
	view.Pagination = buildPagination(c, groups.NextCursor)
	return s.renderPage(c, "alerts/list", view)
}

func buildArtistFilter(c *gin.Context, artists []model.Artist) []navigationLink {
	if len(artists) > 1 {
		artists = append([]model.Artist{{Name: "All artists"}}, artists...)
	}
	return lo.Map(artists, func(artist model.Artist, _ int) navigationLink {
		return navigationLink{Label: artist.Name, Path: buildListPath(c, "artist", artist.ID), IsCurrent: artist.ID == c.Query("artist")}
	})
}

func (s *server) markAlertsRead(c *gin.Context) error {
	artistID := getFormValue(c, "artist")
	detectedUntil, err := parseDetectedUntil(c)
	if err != nil || (artistID != "" && !isID(artistID)) {
		return errMalformedRequest
	}
	mark := triage.BulkReadMark{ArtistID: artistID, ReadAt: s.Now(), DetectedUntil: detectedUntil}
	if err := s.Triage.MarkAlertsRead(c.Request.Context(), getAccount(c).ID, mark); err != nil {
		return err
	}
	s.setNotice(c, toneGreen, "Marked as read.")
	return redirectTo(c, getAlertsPath(artistID))
}

func parseDetectedUntil(c *gin.Context) (time.Time, error) {
	return time.Parse(time.RFC3339Nano, getFormValue(c, "detectedUntil"))
}

// getAlertsPath returns the list for one artist, or for all when artistID is empty.
func getAlertsPath(artistID string) string {
	if artistID == "" {
		return alertsPath
	}
	return alertsPath + "?artist=" + url.QueryEscape(artistID)
}
