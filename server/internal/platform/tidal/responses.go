package tidal

import (
	"encoding/json"
	"time"

	"github.com/samber/lo"
)

// document is a JSON:API response. A relationship has the same form without Included.
type document struct {
	Data     resourceList `json:"data"`
	Included []resource   `json:"included"`
	Links    struct {
		Next string `json:"next"`
	} `json:"links"`
}

type reference struct {
	Type string `json:"type"`
	ID   string `json:"id"`
}

// resource has only its reference when it is listed in a relationship.
type resource struct {
	reference
	Attributes    attributes          `json:"attributes"`
	Relationships map[string]document `json:"relationships"`
}

// attributes is the union of the attributes that are read from any resource type.
type attributes struct {
	// Albums and tracks.
	Title        string   `json:"title"`
	Version      string   `json:"version"`
	Availability []string `json:"availability"`
	ISRC         string   `json:"isrc"`

	// Albums.
	BarcodeID           string `json:"barcodeId"`
	ReleaseDate         string `json:"releaseDate"`
	AlbumType           string `json:"albumType"`
	DeprecatedAlbumType string `json:"type"`
	ItemCount           int    `json:"numberOfItems"`
	TrackCount          *int   `json:"numberOfTrackItems"`

	// Artists and providers.
	Name string `json:"name"`

	// Artworks.
	Files []artworkFile `json:"files"`

	// Usage rules.
	CountryCode  string    `json:"countryCode"`
	ValidFrom    time.Time `json:"validFrom"`
	IsInherited  bool      `json:"inherited"`
	Subscription []string  `json:"subscription"`
	Free         []string  `json:"free"`
	Paid         []string  `json:"paid"`
}

type artworkFile struct {
	URL  string `json:"href"`
	Meta struct {
		Width int `json:"width"`
	} `json:"meta"`
}

// resourceList decodes a data member, which is an object for one resource and otherwise an array.
type resourceList []resource

func (list *resourceList) UnmarshalJSON(data []byte) error {
	if data[0] == '{' {
		*list = make(resourceList, 1)
		return json.Unmarshal(data, &(*list)[0])
	}
	return json.Unmarshal(data, (*[]resource)(list))
}

// resourceIndex holds included resources, which are unordered and can repeat.
type resourceIndex map[reference]resource

func (index resourceIndex) add(resources []resource) {
	for _, included := range resources {
		index[included.reference] = included
	}
}

// resolve replaces each reference by its included resource, and keeps one that the response omitted.
func (index resourceIndex) resolve(references []resource) []resource {
	return lo.Map(references, func(related resource, _ int) resource { return lo.ValueOr(index, related.reference, related) })
}

func (index resourceIndex) getRelated(owner resource, relationshipName string) []resource {
	return index.resolve(owner.Relationships[relationshipName].Data)
}
