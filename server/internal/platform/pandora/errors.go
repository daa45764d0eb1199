package pandora

import (
	"encoding/json"
	"fmt"
	"net/http"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/transport"
)

// classifyResponse fails a response with any error that is not about one entity of a batch.
// Pandora uses the same code for "not found" and for an outage, so an error never proves absence.
func classifyResponse(response transport.Response) error {
	if response.StatusCode == http.StatusNotFound {
		return transport.NewError(model.ReasonInvalidResponse, "HTTP 404 from the GraphQL endpoint")
	}
	var body graphQLResponse
	if json.Unmarshal(response.Body, &body) != nil {
		return nil
	}
	for _, failure := range body.Errors {
		code := failure.Extensions.Code
		detail := fmt.Sprintf("GraphQL error with code %q", code)
		_, isAboutEntity := failure.getEntityIndex()
		switch {
		case code == "UNAUTHENTICATED":
			return &transport.Error{Reason: model.ReasonCredentialsRejected, Detail: detail, IsTokenRejected: true}
		case isAboutEntity || response.StatusCode != http.StatusOK:
			continue
		case code == "FORBIDDEN":
			return &transport.Error{Reason: model.ReasonCredentialsRejected, Detail: detail}
		default:
			return &transport.Error{Reason: model.ReasonUnavailable, Detail: detail, IsRetryable: code == "INTERNAL_SERVER_ERROR"}
		}
	}
	return nil
}
