package website

import (
	"net/url"
	"strings"

	"github.com/gin-gonic/gin"

	"stillspin.app/server/internal/store"
)

const (
	homePath    = "/web/"
	signInPath  = "/web/sign-in"
	codePath    = "/web/code"
	setupPath   = "/web/setup"
	planPath    = "/web/plan"
	artistsPath = "/web/artists"
	alertsPath  = "/web/alerts"

	pageSize = 25
)

// navigationLink is an entry of a menu or a filter.
type navigationLink struct {
	Label     string
	Path      string
	IsCurrent bool
}

// pagination has an empty path where there is no such page to go to.
type pagination struct {
	FirstPath string
	NextPath  string
}

func getArtistPath(artistID string) string {
	return artistsPath + "/" + artistID
}

func getReleasesPath(artistID string) string {
	return getArtistPath(artistID) + "/releases"
}

func getReleasePath(releaseID string) string {
	return "/web/releases/" + releaseID
}

func getImportPath(importID string) string {
	return "/web/imports/" + importID
}

func getSearchQuery(c *gin.Context) string {
	return strings.TrimSpace(c.Query("q"))
}

func getPageRequest(c *gin.Context) store.PageRequest {
	return store.PageRequest{Cursor: c.Query("cursor"), Limit: pageSize}
}

func buildPagination(c *gin.Context, nextCursor string) pagination {
	var links pagination
	if c.Query("cursor") != "" {
		links.FirstPath = buildListPath(c, "cursor", "")
	}
	if nextCursor != "" {
		links.NextPath = buildListPath(c, "cursor", nextCursor)
	}
	return links
}

// buildListPath returns the request's path without its cursor and with one parameter
// replaced. An empty value removes the parameter.
func buildListPath(c *gin.Context, name, value string) string {
	query := c.Request.URL.Query()
	query.Del("cursor")
	query.Del(name)
	if value != "" {
		query.Set(name, value)
	}
	return (&url.URL{Path: c.Request.URL.Path, RawQuery: query.Encode()}).String()
}
