package transport

import (
	"errors"
	"maps"
	"net/http"
	"net/url"
	"strings"

	"stillspin.app/server/internal/model"
)

const maxRedirectCount = 3

// ParseHTTPURL parses an absolute HTTP or HTTPS URL. Its error does not quote
// text, which can contain a password.
func ParseHTTPURL(text string) (*url.URL, error) {
	parsedURL, err := url.Parse(text)
	if err != nil || parsedURL.Host == "" || (parsedURL.Scheme != "http" && parsedURL.Scheme != "https") {
		return nil, errors.New("expected an absolute http or https URL")
	}
	return parsedURL, nil
}

func (client *Client) resolvePath(path string, query url.Values) (*url.URL, error) {
	target, err := url.Parse(client.baseURL.String() + "/" + strings.TrimPrefix(path, "/"))
	if err != nil {
		return nil, NewError(model.ReasonInvalidResponse, "request path %q is malformed", path)
	}
	target.RawQuery = query.Encode()
	return target, nil
}

// resolveLink maps a paging link to the configured host. It accepts the production
// host too, because a proxy at the base URL passes those links through unchanged.
func (client *Client) resolveLink(link string, query url.Values) (*url.URL, error) {
	linkURL, err := url.Parse(link)
	if err != nil {
		return nil, NewError(model.ReasonInvalidResponse, "paging link is malformed")
	}
	if host := linkURL.Host; host != "" && host != client.baseURL.Host && host != client.productionURL.Host {
		return nil, NewError(model.ReasonInvalidResponse, "paging link has host %q, expected %q", host, client.baseURL.Host)
	}
	linkQuery := linkURL.Query()
	maps.Copy(linkQuery, query)
	return client.resolvePath(strings.TrimPrefix(linkURL.EscapedPath(), client.baseURL.Path+"/"), linkQuery)
}

// checkRedirect keeps a request, and so its credential, on the scheme and host that it started on.
func checkRedirect(request *http.Request, previousRequests []*http.Request) error {
	origin := previousRequests[0].URL
	if request.URL.Scheme != origin.Scheme || request.URL.Host != origin.Host {
		return NewError(model.ReasonInvalidResponse, "redirect to %s://%s leaves the configured host", request.URL.Scheme, request.URL.Host)
	}
	if len(previousRequests) > maxRedirectCount {
		return NewError(model.ReasonInvalidResponse, "more than %d redirects", maxRedirectCount)
	}
	return nil
}
