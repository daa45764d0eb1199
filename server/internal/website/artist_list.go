package website

import (
	"time"

	"github.com/gin-gonic/gin"

	"stillspin.app/server/internal/alerttext"
	"stillspin.app/server/internal/model"
)

type artistRow struct {
	ID           string
	Name         string
	CoverPath    string
	ReleaseCount int
	Status       model.ArtistStatus
	Summary      string
}

type artistListView struct {
	Query      string
	Rows       []artistRow
	Pagination pagination
}

func (s *server) listArtists(c *gin.Context) error {
	return s.renderArtistList(c, form{})
}

func (s *server) createArtist(c *gin.Context) error {
	artist, err := s.Accounts.CreateArtist(c.Request.Context(), getAccount(c).ID, getFormValue(c, "name"))
	if rejected, isRejected := asRejectedForm(c, err); isRejected {
		return s.renderArtistList(c, rejected)
	}
	if err != nil {
		return err
	}
	s.setNotice(c, toneGreen, "Artist added.")
	return redirectTo(c, getArtistPath(artist.ID)+"/distributor")
}

func (s *server) renderArtistList(c *gin.Context, values form) error {
	account, query := getAccount(c), getSearchQuery(c)
	artists, err := s.Store.SearchArtists(c.Request.Context(), account.ID, query, getPageRequest(c))
	if err != nil {
		return err
	}
	view := artistListView{Query: query, Pagination: buildPagination(c, artists.NextCursor)}
	for _, artist := range artists.Items {
		view.Rows = append(view.Rows, buildArtistRow(artist, account, s.Now()))
	}
	return s.renderForm(c, "artists/list", view, values)
}

func buildArtistRow(artist model.ArtistSummary, account model.Account, now time.Time) artistRow {
	return artistRow{
		ID:           artist.ID,
		Name:         artist.Name,
		CoverPath:    model.GetCoverPath(artist.CoverKey),
		ReleaseCount: artist.ReleaseCount,
		Status:       artist.GetStatus(account, now),
		Summary:      describeMonitoring(artist, account, now),
	}
}

func describeMonitoring(artist model.ArtistSummary, account model.Account, now time.Time) string {
	switch {
	case !artist.IsMonitoring(account, now):
		return "Monitoring is off"
	case artist.HasCheckFailed:
		return describeOpenAlerts(artist) + " · checks are failing"
	case artist.IsCheckOverdue(account, now):
		return describeOpenAlerts(artist) + " · checks are overdue"
	default:
		return describeOpenAlerts(artist)
	}
}

func describeOpenAlerts(artist model.ArtistSummary) string {
	switch {
	case artist.OpenAlertCount > 0:
		return alerttext.FormatCount(artist.OpenAlertCount, "open alert")
	case artist.LastCheckAt == nil:
		return "Not checked yet"
	default:
		return "No open alerts"
	}
}
