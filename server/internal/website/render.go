package website

import (
	"bytes"
	"embed"
	"fmt"
	"html/template"
	"io/fs"
	"net/http"
	"path"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
)

const pageDirectory = "templates/pages/"

//go:embed templates
var templateFiles embed.FS

var pageTemplates = parseTemplates()

// page is the root value of every template.
type page struct {
	// Section is the template's directory, which selects the current tab.
	Section string
	// Account is nil on a page without a session.
	Account       *model.Account
	Theme         model.ThemePreference
	HasNavigation bool
	IsReadOnly    bool
	Now           time.Time
	Notice        *notice
	Form          form
	Data          any
}

// parseTemplates returns each page with the partials, under a name such as "alerts/list".
func parseTemplates() map[string]*template.Template {
	partials := template.Must(template.New("").Funcs(templateFunctions).ParseFS(templateFiles, "templates/partials/*.html"))
	templates := map[string]*template.Template{}
	for _, filePath := range lo.Must(fs.Glob(templateFiles, pageDirectory+"*/*.html")) {
		name := strings.TrimSuffix(strings.TrimPrefix(filePath, pageDirectory), ".html")
		templates[name] = template.Must(template.Must(partials.Clone()).ParseFS(templateFiles, filePath))
	}
	return templates
}

func (s *server) renderPage(c *gin.Context, name string, data any) error {
	return s.renderForm(c, name, data, form{})
}

func (s *server) renderForm(c *gin.Context, name string, data any, values form) error {
	status := http.StatusOK
	if values.HasErrors() {
		status = http.StatusUnprocessableEntity
	}
	return s.renderWithStatus(c, status, name, data, values)
}

func (s *server) renderWithStatus(c *gin.Context, status int, name string, data any, values form) error {
	root := page{Section: path.Dir(name), Now: s.Now(), Notice: s.takeNotice(c), Form: values, Data: data}
	if session, isSignedIn := findSession(c); isSignedIn {
		root.Account = &session.Account
		root.Theme = session.Account.Prefs.Theme
		root.HasNavigation = session.Account.DeletionRequestedAt == nil
		root.IsReadOnly = session.Account.IsReadOnly(root.Now)
	}
	// A template can fail halfway, and a partial page must not be sent.
	var body bytes.Buffer
	if err := pageTemplates[name].ExecuteTemplate(&body, "layout", root); err != nil {
		return fmt.Errorf("render page %s: %w", name, err)
	}
	c.Data(status, "text/html; charset=utf-8", body.Bytes())
	return nil
}

// redirectTo ends the request. It returns nil, so that a handler can return its result.
func redirectTo(c *gin.Context, targetPath string) error {
	c.Redirect(http.StatusSeeOther, targetPath)
	c.Abort()
	return nil
}
