package pandora

import "encoding/json"

type graphQLResponse struct {
	Data struct {
		// Entity stays raw, because null means "no such entity" and an absent key does not.
		Entity   json.RawMessage `json:"entity"`
		Entities []*entity       `json:"entities"`
		Search   struct {
			Cursor string    `json:"cursor"`
			Items  []*entity `json:"items"`
		} `json:"search"`
	} `json:"data"`
	Errors []graphQLError `json:"errors"`
}

type graphQLError struct {
	// Path holds field names and list indexes.
	Path       []any `json:"path"`
	Extensions struct {
		Code string `json:"code"`
	} `json:"extensions"`
}

// getEntityIndex returns the position in "entities" that the error is about, if there is one.
func (failure graphQLError) getEntityIndex() (index int, isAboutEntity bool) {
	if len(failure.Path) < 2 || failure.Path[0] != "entities" {
		return 0, false
	}
	number, isNumber := failure.Path[1].(float64)
	return int(number), isNumber
}

type reference struct {
	ID   string `json:"id"`
	Name string `json:"name"`
}

// entity is an album or, with only its reference set, an artist.
type entity struct {
	reference
	TrackCount int       `json:"trackCount"`
	Artist     reference `json:"artist"`
}

func (item *entity) isComplete() bool {
	return item != nil && item.ID != "" && item.Name != ""
}
