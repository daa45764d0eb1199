package notify

import (
	"embed"
	htmltemplate "html/template"
	"strings"
	texttemplate "text/template"

	"github.com/samber/lo"

	"stillspin.app/server/internal/alerttext"
)

const maxSubjectRuneCount = 200

//go:embed templates
var templateFiles embed.FS

var (
	htmlTemplates = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/*.html"))
	textTemplates = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/*.txt"))
)

// email is the data of one message's HTML and text templates.
type email struct {
	// ID, when set, becomes the Message-ID, so that mail services discard a repeated delivery.
	ID             string
	Subject        string
	TemplateName   string
	UnsubscribeURL string
	Content        any
}

// link is a button in HTML and a labelled address in text.
type link struct {
	Label string
	URL   string
}

// sanitizeSubject keeps a user's title from acting as header syntax. The
// invisible word joiner stops "=?" from starting an RFC 2047 encoded word.
func sanitizeSubject(subject string) string {
	line := alerttext.CollapseWhitespace(subject)
	return lo.Ellipsis(strings.ReplaceAll(line, "=?", "=\u2060?"), maxSubjectRuneCount)
}
