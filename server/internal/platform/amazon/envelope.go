package amazon

import "stillspin.app/server/internal/platform/transport"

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
			return nodes, transport.NewShapeError("edges")
		}
		for _, edge := range page.Edges {
			nodes = append(nodes, edge.Node)
		}
		if !page.PageInfo.HasNextPage {
			return nodes, nil
		}
		if token = page.PageInfo.Token; token == "" {
			return nodes, transport.NewShapeError("pageInfo.token")
		}
	}
	return nodes, transport.ErrTooManyPages
}
