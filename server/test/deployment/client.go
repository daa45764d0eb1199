package deployment

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"net/http/cookiejar"
	"net/url"

	"github.com/PuerkitoBio/goquery"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
)

// maxIdleConnectionCount lets every client of a load run keep its connection.
const maxIdleConnectionCount = 100

// Object is a JSON request or response body.
type Object = map[string]any

// Client is one user's app and browser. It keeps cookies and follows redirects.
type Client struct {
	HTTP       *http.Client
	token      string
	deployment *Deployment
}

// Response is the response after the last redirect.
type Response struct {
	Path string
	Body []byte
}

// NewClient returns a client that is signed out.
func (d *Deployment) NewClient() *Client {
	transport := &http.Transport{MaxIdleConnsPerHost: maxIdleConnectionCount}
	return &Client{HTTP: &http.Client{Jar: lo.Must(cookiejar.New(nil)), Transport: transport}, deployment: d}
}

// SendRequest is safe for concurrent use. It returns an error for a status of 400 or above.
func (c *Client) SendRequest(method, path, contentType string, content []byte) (Response, error) {
	request := lo.Must(http.NewRequestWithContext(c.deployment.t.Context(), method, c.deployment.serverURL+path, bytes.NewReader(content)))
	request.Header.Set("Content-Type", contentType)
	request.Header.Set("Authorization", "Bearer "+c.token)
	response, err := c.HTTP.Do(request)
	if err != nil {
		return Response{}, err
	}
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	if err == nil && response.StatusCode >= http.StatusBadRequest {
		err = fmt.Errorf("%s %s: status %d: %.500s", method, path, response.StatusCode, body)
	}
	return Response{Path: response.Request.URL.Path, Body: body}, err
}

// CallAPI requires a successful response and returns its body, or nil when it has none.
func (c *Client) CallAPI(method, path string, body Object) (result Object) {
	c.deployment.t.Helper()
	var content []byte
	if body != nil {
		content = lo.Must(json.Marshal(body))
	}
	if response := c.requireResponse(method, path, "application/json", content); len(response.Body) > 0 {
		require.NoError(c.deployment.t, json.Unmarshal(response.Body, &result))
	}
	return result
}

// SubmitForm requires a successful response and returns the path of the page that it leads to.
func (c *Client) SubmitForm(path string, values url.Values) string {
	c.deployment.t.Helper()
	return c.requireResponse(http.MethodPost, path, "application/x-www-form-urlencoded", []byte(values.Encode())).Path
}

// WaitForElements loads the page at path until selector matches.
func (c *Client) WaitForElements(path, selector string) (elements *goquery.Selection) {
	c.deployment.t.Helper()
	c.deployment.WaitUntil(func() bool {
		page := c.requireResponse(http.MethodGet, path, "", nil)
		elements = lo.Must(goquery.NewDocumentFromReader(bytes.NewReader(page.Body))).Find(selector)
		return elements.Length() > 0
	})
	return elements
}

// SignInToApp gets a token with an emailed code.
func (c *Client) SignInToApp(email string) {
	c.deployment.t.Helper()
	c.CallAPI(http.MethodPost, "/auth/code/request", Object{"email": email})
	session := c.CallAPI(http.MethodPost, "/auth/code/verify", Object{"email": email, "code": c.deployment.Inbox.GetNewestCode(email)})
	c.token = session["token"].(string)
}

// SignInToWebsite submits the sign-in or sign-up form at formPath, and then the emailed code.
func (c *Client) SignInToWebsite(formPath, email string) {
	c.deployment.t.Helper()
	c.SubmitForm(formPath, url.Values{"email": {email}})
	c.SubmitForm("/web/code", url.Values{"code": {c.deployment.Inbox.GetNewestCode(email)}})
}

func (c *Client) requireResponse(method, path, contentType string, content []byte) Response {
	c.deployment.t.Helper()
	response, err := c.SendRequest(method, path, contentType, content)
	require.NoError(c.deployment.t, err)
	return response
}
