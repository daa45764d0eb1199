package tidal

import (
	"net/http"
	"net/url"
	"slices"
	"strconv"
	"strings"

	"github.com/samber/lo"

	"stillspin.app/server/dev/fakeplatform/catalog"
	"stillspin.app/server/dev/fakeplatform/wire"
)

// document collects the resources that a request's include parameter names.
type document struct {
	request      *http.Request
	country      string
	includePaths []string
	included     []wire.Object
}

func newDocument(request *http.Request) *document {
	return &document{
		request:      request,
		country:      request.FormValue("countryCode"),
		includePaths: strings.Split(request.FormValue("include"), ","),
	}
}

func (document *document) respond(body wire.Object) wire.Response {
	if len(document.included) > 0 {
		body["included"] = lo.UniqBy(document.included, func(resource wire.Object) [2]any {
			return [2]any{resource["type"], resource["id"]}
		})
	}
	return wire.OK(body)
}

// include returns a reference to resource, and adds it to the document when the request names path.
func (document *document) include(path string, resource wire.Object) wire.Object {
	if slices.Contains(document.includePaths, path) {
		document.included = append(document.included, resource)
	}
	return wire.Object{"id": resource["id"], "type": resource["type"]}
}

func (document *document) addRelationship(owner wire.Object, path string, resources ...wire.Object) {
	references := lo.Map(resources, func(resource wire.Object, _ int) wire.Object { return document.include(path, resource) })
	document.setRelationship(owner, path, wire.Object{"data": references})
}

// setRelationship omits a relationship that the request does not name, as TIDAL does.
func (document *document) setRelationship(owner wire.Object, path string, relationship wire.Object) {
	if slices.Contains(document.includePaths, path) {
		relationships, _ := owner["relationships"].(wire.Object)
		name := lo.LastOrEmpty(strings.Split(path, "."))
		owner["relationships"] = lo.Assign(relationships, wire.Object{name: relationship})
	}
}

func (document *document) addUsageRules(owner wire.Object, path, ownerID string, isStreamable bool) {
	attributes := wire.Object{"countryCode": document.country}
	if isStreamable {
		attributes["subscription"] = []string{"STREAM", "DJ"}
	}
	rules := renderResource("usageRules", ownerID+":"+document.country, attributes)
	document.setRelationship(owner, path, wire.Object{"data": document.include(path, rules)})
}

func renderAlbumSummary(album catalog.Album) wire.Object {
	return renderResource("albums", album.ID, wire.Object{
		"title":              album.Title,
		"barcodeId":          album.FormatDeliveredUPC(),
		"releaseDate":        album.Date,
		"albumType":          strings.ToUpper(string(album.Type)),
		"numberOfItems":      len(album.Tracks),
		"numberOfTrackItems": len(album.Tracks),
		"numberOfVideoItems": 0,
	})
}

func (document *document) renderAlbum(album catalog.Album, _ int) wire.Object {
	var artworks []wire.Object
	if album.CoverURL != "" {
		files := []wire.Object{{"href": album.CoverURL, "meta": wire.Object{"width": 1280, "height": 1280}}}
		artworks = append(artworks, renderResource("artworks", album.ID, wire.Object{"mediaType": "IMAGE", "files": files}))
	}
	resource := renderAlbumSummary(album)
	document.addRelationship(resource, "artists", renderArtists(album.Profiles...)...)
	document.addRelationship(resource, "coverArt", artworks...)
	document.addRelationship(resource, "providers", renderResource("providers", album.Provider, wire.Object{"name": album.Provider}))
	document.addUsageRules(resource, "usageRules", album.ID, album.IsPlayableIn(document.country))
	document.setRelationship(resource, "items", document.renderItemPage(album))
	return resource
}

func (document *document) renderTrack(album catalog.Album, track catalog.Track) wire.Object {
	resource := renderResource("tracks", track.ID, wire.Object{"title": track.Title, "isrc": track.ISRC})
	document.addRelationship(resource, "items.artists", renderArtists(track.Profiles...)...)
	document.addUsageRules(resource, "items.usageRules", track.ID, !album.IsBlockedIn(document.country))
	return resource
}

// renderItemPage omits unplayable tracks, and its next link lacks the include parameter.
func (document *document) renderItemPage(album catalog.Album) wire.Object {
	tracks := lo.Filter(album.Tracks, func(track catalog.Track, _ int) bool { return track.IsPlayable })
	address := &url.URL{Path: "/albums/" + album.ID + "/relationships/items", RawQuery: "countryCode=" + document.country}
	return renderPage(document.request, address, tracks, func(track catalog.Track, _ int) wire.Object {
		return document.include("items", document.renderTrack(album, track))
	})
}

func renderResource(kind, id string, attributes wire.Object) wire.Object {
	return wire.Object{"id": id, "type": kind, "attributes": attributes}
}

func renderArtists(profiles ...catalog.Profile) []wire.Object {
	return lo.Map(profiles, func(profile catalog.Profile, _ int) wire.Object {
		return renderResource("artists", profile.ID, wire.Object{"name": profile.Name})
	})
}

// renderPage links to the next page as TIDAL does, without the "/v2" prefix.
func renderPage[T any](request *http.Request, address *url.URL, items []T, render func(T, int) wire.Object) wire.Object {
	offset := getOffset(request)
	pageItems, hasNext := wire.GetPage(items, offset, pageSize)
	links := wire.Object{}
	if hasNext {
		links["next"] = strings.TrimPrefix(wire.ReplaceParameter(address, cursorParameter, strconv.Itoa(offset+pageSize)), "/v2")
	}
	return wire.Object{"data": lo.Map(pageItems, render), "links": links}
}
