package website_test

import (
	"io"
	"mime/multipart"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/model"
)

func TestImportForm_ShortLinkKeepsTypedText(t *testing.T) {
	f := newFixture(t)

	result := f.submitForm(t, f.openPage(t, "/web/import"), "Find releases", url.Values{"link": {"https://spotify.link/abc"}})

	assert.Contains(t, result.getText("#link-error"), "paste the full address")
	assert.Equal(t, "https://spotify.link/abc", result.getAttribute("#link", "value"))
}

func TestImportForm_LinksToUnfinishedImport(t *testing.T) {
	f := newFixture(t)
	preview := f.previewUPCs(t, "036000291452")

	assert.Equal(t, preview.path, f.openPage(t, "/web/import").getAttribute(`a:contains("Continue it")`, "href"))
}

func TestImportProgress_ShowsCountAndRefreshes(t *testing.T) {
	f := newFixture(t)

	progress := f.postValues(t, f.artistPath+"/import/upcs", url.Values{"upcs": {"036000291452, 4006381333931"}})

	assert.Equal(t, "0 of 2 done", progress.getText("[role=status]"))
	assert.Equal(t, "1", progress.header.Get("Refresh"))
}

func TestImportPreview_ListsRowErrorsOfUploadedFile(t *testing.T) {
	f := newFixture(t)

	preview := f.finishProgress(t, f.sendRequest(t, f.newUpload(t, "UPC,Release Title\n036000291452,Gone\n8.10122E+11,Damaged\n")))

	assert.Regexp(t, `^Row 3\b.*8\.10122E\+11`, preview.getText("details li"))
}

func TestImportPreview_NamesUnreachablePlatform(t *testing.T) {
	f := newFixture(t)
	f.Platforms.SetFault(model.PlatformTidal, fakeplatform.FaultServerError)

	preview := f.previewUPCs(t, string(f.PublishRelease(1, 1).UPC))

	assert.Contains(t, preview.getText("main"), "We couldn’t ask TIDAL")
}

func TestImportPreview_MarksImportedRelease(t *testing.T) {
	f := newFixture(t)

	preview := f.previewUPCs(t, string(f.CreateRelease(t, f.PublishRelease(1, 1)).UPC))

	assert.Contains(t, preview.getText(`section:contains("Already imported")`), "Release 1")
	assert.Empty(t, preview.listTexts("input[type=checkbox]"))
}

func TestImportPreview_MissingDateKeepsTickAndTypedTitle(t *testing.T) {
	f := newFixture(t)
	preview := f.submitForm(t, f.previewUPCs(t, "036000291452"), "Tick all", nil)
	itemID := preview.getAttribute("[name=items]", "value")

	result := f.submitForm(t, preview, "Import ticked releases", url.Values{"title-" + itemID: {"Gone"}})

	assert.Equal(t, "Enter the date it was first released.", result.getText("#date-"+itemID+"-error"))
	assert.Equal(t, "Gone", result.getAttribute("#title-"+itemID, "value"))
	assert.Equal(t, itemID, result.getAttribute("[name=items][checked]", "value"))
}

func TestImportPreview_ImportsOnlyTickedReleases(t *testing.T) {
	f := newFixture(t)
	preview := f.previewUPCs(t, string(f.PublishRelease(1, 1).UPC+" "+f.PublishRelease(2, 1).UPC))
	itemID := preview.getAttribute(`label:contains("Release 2") input`, "value")

	f.finishProgress(t, f.submitForm(t, preview, "Import ticked releases", url.Values{"items": {itemID}}))

	assert.Equal(t, []string{"Release 2"}, f.ListReleaseTitles(t))
}

func TestImportPreview_RelaysCover(t *testing.T) {
	f := newFixture(t)
	preview := f.previewUPCs(t, string(f.PublishRelease(1, 1).UPC))

	assert.Equal(t, "image/png", f.openPage(t, preview.getAttribute("img", "src")).header.Get("Content-Type"))
}

func TestUpload_RefusesDeclaredSizeAbove50MB(t *testing.T) {
	f := newFixture(t)
	request := f.newUpload(t, "UPC\n036000291452\n")
	request.ContentLength = 51 << 20

	assert.Contains(t, f.sendRequest(t, request).getText("#file-error"), "This file is larger than 50 MB.")
}

func TestUpload_RefusesUndeclaredSizeAbove50MB(t *testing.T) {
	f := newFixture(t)
	request := f.newUpload(t, strings.Repeat("0", 51<<20))
	request.ContentLength = -1

	assert.Contains(t, f.sendRequest(t, request).getText("#file-error"), "This file is larger than 50 MB.")
}

func TestCatalogTemplate_IsADownload(t *testing.T) {
	f := newFixture(t)

	download := f.openPage(t, f.openPage(t, f.artistPath+"/import/file").getAttribute("a[download]", "href"))

	assert.Equal(t, "attachment; filename=stillspin-catalog.csv", download.header.Get("Content-Disposition"))
}

func (f *fixture) newUpload(t *testing.T, content string) *http.Request {
	var body strings.Builder
	parts := multipart.NewWriter(&body)
	lo.Must(io.WriteString(lo.Must(parts.CreateFormFile("file", "catalog.csv")), content))
	lo.Must0(parts.Close())
	request := newRequest(t, http.MethodPost, f.artistPath+"/import/file", body.String())
	request.Header.Set("Content-Type", parts.FormDataContentType())
	return request
}
