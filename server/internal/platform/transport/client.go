// Package transport sends every platform request. It owns credentials, pacing,
// pauses, daily quotas, retries and response limits, and shares their state
// between processes through Redis. Its errors contain no credential.
package transport

import (
	"bytes"
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
)

const (
	defaultRequestTimeout  = 10 * time.Second
	defaultRetryDelay      = 500 * time.Millisecond
	defaultPause           = time.Minute
	maxIdleConnectionCount = 32
)

// Options are the settings that all platforms of a process have in common. The
// zero value is valid.
type Options struct {
	// Redis holds tokens, rates, pauses and quotas. Nil keeps them in this process.
	Redis redis.UniversalClient
	// RequestTimeout limits one attempt.
	RequestTimeout time.Duration
	// RetryDelay is the delay before the first retry. Later delays are longer.
	RetryDelay time.Duration
	// DefaultPause applies to rejected credentials and to a rate limit without Retry-After.
	DefaultPause time.Duration
}

// API describes one platform's interface.
type API struct {
	Platform model.PlatformCode
	// BaseURL is the production URL that request paths are appended to.
	BaseURL string
	// RequestsPerSecond applies unless the operator configures a rate.
	RequestsPerSecond float64
	// Credential is nil for an API without authentication.
	Credential Credential
	// Header is added to every request.
	Header http.Header
	// Classify recognizes the platform's own errors, including those inside HTTP 200.
	// When it is nil or returns nil, the status code decides.
	Classify func(Response) error
	// SelectQuota returns the daily quota that a request to path counts against.
	// It is nil for an API without one.
	SelectQuota func(path string) Quota
}

// Client sends requests to one platform. It is safe for concurrent use.
type Client struct {
	api           API
	options       Options
	productionURL *url.URL
	baseURL       *url.URL
	httpClient    *http.Client
	state         stateStore
}

// New returns a client for api with the operator's overrides from config.
func New(api API, config platform.ConnectionConfig, options Options) (*Client, error) {
	productionURL, err := url.Parse(api.BaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse production URL of %s: %w", api.Platform, err)
	}
	origin, err := ParseHTTPURL(cmp.Or(config.BaseURL, api.BaseURL))
	if err != nil {
		return nil, fmt.Errorf("parse base URL of %s: %w", api.Platform, err)
	}
	api.RequestsPerSecond = lo.FromPtrOr(config.RequestsPerSecond, api.RequestsPerSecond)
	options.RequestTimeout = cmp.Or(options.RequestTimeout, defaultRequestTimeout)
	options.RetryDelay = cmp.Or(options.RetryDelay, defaultRetryDelay)
	options.DefaultPause = cmp.Or(options.DefaultPause, defaultPause)

	client := &Client{
		api:           api,
		options:       options,
		productionURL: productionURL,
		baseURL:       &url.URL{Scheme: origin.Scheme, Host: origin.Host, Path: productionURL.Path},
		state:         newStateStore(options.Redis, api),
	}
	connectionPool := http.DefaultTransport.(*http.Transport).Clone()
	connectionPool.MaxIdleConnsPerHost = maxIdleConnectionCount
	client.httpClient = &http.Client{
		Transport:     connectionPool,
		Timeout:       options.RequestTimeout,
		CheckRedirect: checkRedirect,
	}
	return client, nil
}

// GetJSON decodes the response to a GET of path, which must be escaped, into result.
func (client *Client) GetJSON(ctx context.Context, path string, query url.Values, result any) error {
	target, err := client.resolvePath(path, query)
	if err != nil {
		return err
	}
	return client.fetchJSON(ctx, request{method: http.MethodGet, url: target}, result)
}

// GetLinkJSON follows a paging link, with the parameters in query replacing the
// link's own. It never returns platform.ErrNotFound, because a promised page that
// is missing proves no absence.
func (client *Client) GetLinkJSON(ctx context.Context, link string, query url.Values, result any) error {
	target, err := client.resolveLink(link, query)
	if err != nil {
		return err
	}
	err = client.fetchJSON(ctx, request{method: http.MethodGet, url: target}, result)
	if errors.Is(err, platform.ErrNotFound) {
		return NewError(model.ReasonUnavailable, "GET %s: linked page not found", target.Path)
	}
	return err
}

// PostJSON sends body as JSON and decodes the response into result. The request
// is retried, so it must be a read.
func (client *Client) PostJSON(ctx context.Context, path string, body, result any) error {
	target, err := client.resolvePath(path, nil)
	if err != nil {
		return err
	}
	encodedBody, err := json.Marshal(body)
	if err != nil {
		return fmt.Errorf("encode body for %s: %w", path, err)
	}
	return client.fetchJSON(ctx, request{method: http.MethodPost, url: target, body: encodedBody}, result)
}

func (client *Client) fetchJSON(ctx context.Context, request request, result any) error {
	body, err := client.sendWithRetries(ctx, request)
	if err != nil {
		client.pauseAfter(ctx, err)
		return fmt.Errorf("%s %s: %w", request.method, request.url.Path, err)
	}
	if err := json.Unmarshal(removeNULs(body), result); err != nil {
		return NewError(model.ReasonInvalidResponse, "%s %s: decode body: %v", request.method, request.url.Path, err)
	}
	return nil
}

// removeNULs drops U+0000 from the strings in a JSON text, because PostgreSQL cannot store it.
func removeNULs(body []byte) []byte {
	const escapedNUL, escapedBackslash = `\u0000`, `\\`
	if !bytes.Contains(body, []byte(escapedNUL)) {
		return body
	}
	return []byte(strings.NewReplacer(escapedBackslash, escapedBackslash, escapedNUL, "").Replace(string(body)))
}
