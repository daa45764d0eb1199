package amazon

import (
	"encoding/json"
	"net/http"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/albumlookup"
	"stillspin.app/server/internal/platform/transport"
)

// envelope wraps every version 1 response. Each endpoint sets one member of Data.
type envelope struct {
	Data struct {
		Album        *album             `json:"album"`
		Albums       []*album           `json:"albums"`
		Tracks       []*track           `json:"tracks"`
		SearchTracks *connection[track] `json:"searchTracks"`
		Artist       struct {
			artist
			Albums *connection[album] `json:"albums"`
		} `json:"artist"`
	} `json:"data"`
}

// connection is one page of a version 1 list.
type connection[Node any] struct {
	Edges []struct {
		Node Node `json:"node"`
	} `json:"edges"`
	PageInfo struct {
		HasNextPage bool   `json:"hasNextPage"`
		Token       string `json:"token"`
	} `json:"pageInfo"`
}

type errorResponse struct {
	Error struct {
		Code string `json:"code"`
	} `json:"error"`
}

// listNodes returns the nodes that it has read even when a later page fails.
func listNodes[Node any](getPage func(token string) (*connection[Node], error)) ([]Node, error) {
	var nodes []Node
	token := ""
	for range transport.MaxPageCount {
		page, err := getPage(token)
		if err != nil {
			return nodes, err
		}
		if page == nil || page.Edges == nil {
			return nodes, albumlookup.NewShapeError("edges")
		}
		for _, edge := range page.Edges {
			nodes = append(nodes, edge.Node)
		}
		if !page.PageInfo.HasNextPage {
			return nodes, nil
		}
		if token = page.PageInfo.Token; token == "" {
			return nodes, albumlookup.NewShapeError("pageInfo.token")
		}
	}
	return nodes, transport.ErrTooManyPages
}

// classifyResponse accepts only an error code as "not found", because a gateway sends 404 for an unknown route too.
func classifyResponse(response transport.Response) error {
	var body errorResponse
	_ = json.Unmarshal(response.Body, &body) // A body in another form has no error code.
	code := body.Error.Code
	switch {
	case response.StatusCode == http.StatusOK && code != "":
		return transport.NewError(model.ReasonInvalidResponse, "error object inside HTTP 200")
	case response.StatusCode != http.StatusNotFound:
		return nil
	case code == "RESOURCE_NOT_FOUND" || code == "NOT_FOUND":
		return platform.ErrNotFound
	default:
		return transport.NewError(model.ReasonInvalidResponse, "HTTP 404 without a not-found error code")
	}
}
