package covers_test

import (
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakestorage"
	"stillspin.app/server/internal/covers"
	"stillspin.app/server/internal/covers/coverstest"
	"stillspin.app/server/internal/model"
)

const (
	accountID      = "01900000-0000-7000-8000-000000000001"
	otherAccountID = "01900000-0000-7000-8000-000000000002"
)

func TestMain(m *testing.M) {
	gin.SetMode(gin.TestMode)
	m.Run()
}

func TestCopyCover_StoresImageUnderAccountPrefix(t *testing.T) {
	bucket, storage := coverstest.NewBucket(t, coverstest.ServeContent(coverstest.PNG))

	key := copyCover(t, bucket, accountID)

	object, _ := storage.GetObject(key)
	assert.Regexp(t, "^"+accountID+"/[A-Z2-7]{26}$", key)
	assert.Equal(t, coverstest.PNG, string(object.Content))
}

func TestCopyCover_RejectsUnsafeImage(t *testing.T) {
	servePNG := coverstest.ServeContent(coverstest.PNG)
	tests := map[string]struct {
		imageURL  string
		imageHost http.Handler
		expected  error
	}{
		"other host":             {"https://images.example/a.png", servePNG, covers.ErrHostNotAllowed},
		"plain HTTP":             {"http://i.scdn.co/image/a", servePNG, covers.ErrHostNotAllowed},
		"redirect to other host": {coverstest.ImageURL, http.RedirectHandler("https://images.example/a.png", http.StatusFound), covers.ErrHostNotAllowed},
		"above 5 MiB":            {coverstest.ImageURL, coverstest.ServeContent(coverstest.PNG + strings.Repeat("0", 5<<20)), covers.ErrImageTooLarge},
		"SVG":                    {coverstest.ImageURL, coverstest.ServeContent(`<svg xmlns="http://www.w3.org/2000/svg"/>`), covers.ErrNotRasterImage},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			bucket, storage := coverstest.NewBucket(t, test.imageHost)

			_, err := bucket.CopyCover(t.Context(), accountID, test.imageURL)

			require.ErrorIs(t, err, test.expected)
			assert.Empty(t, storage.ListKeys())
		})
	}
}

func TestDeleteAccountCovers_KeepsOtherAccounts(t *testing.T) {
	bucket, storage := coverstest.NewBucket(t, coverstest.ServeContent(coverstest.PNG))
	copyCover(t, bucket, accountID)
	copyCover(t, bucket, accountID)
	otherKey := copyCover(t, bucket, otherAccountID)

	require.NoError(t, bucket.DeleteAccountCovers(t.Context(), accountID))

	assert.Equal(t, []string{otherKey}, storage.ListKeys())
}

func TestRegisterRoutes_ServesCacheableCover(t *testing.T) {
	bucket, _ := coverstest.NewBucket(t, coverstest.ServeContent(coverstest.PNG))

	response := getCover(t, bucket, copyCover(t, bucket, accountID))

	assert.Equal(t, coverstest.PNG, response.Body.String())
	assert.Equal(t, "image/png", response.Header().Get("Content-Type"))
	assert.Equal(t, "public, max-age=31536000, immutable", response.Header().Get("Cache-Control"))
}

// The race detector fails this test when responses share state, such as a header map.
func TestRegisterRoutes_ServesSimultaneousRequests(t *testing.T) {
	bucket, _ := coverstest.NewBucket(t, coverstest.ServeContent(coverstest.PNG))
	key := copyCover(t, bucket, accountID)

	statuses := parallel.Times(50, func(int) int { return getCover(t, bucket, key).Code })

	assert.Equal(t, map[int]int{200: 50}, lo.CountValues(statuses))
}

func TestRegisterRoutes_DeletedCoverIsNotFound(t *testing.T) {
	bucket, _ := coverstest.NewBucket(t, coverstest.ServeContent(coverstest.PNG))
	key := copyCover(t, bucket, accountID)
	require.NoError(t, bucket.DeleteCover(t.Context(), key))

	assert.Equal(t, http.StatusNotFound, getCover(t, bucket, key).Code)
}

func TestRegisterRoutes_ServesNoOtherObject(t *testing.T) {
	bucket, storage := coverstest.NewBucket(t, http.NotFoundHandler())
	storage.PutObject("backups/database.sql", fakestorage.Object{Content: []byte("private")})

	assert.Equal(t, http.StatusNotFound, getCover(t, bucket, "backups/database.sql").Code)
}

func copyCover(t *testing.T, bucket *covers.Bucket, accountID string) string {
	t.Helper()
	key, err := bucket.CopyCover(t.Context(), accountID, coverstest.ImageURL)
	require.NoError(t, err)
	return key
}

func getCover(t *testing.T, bucket *covers.Bucket, key string) *httptest.ResponseRecorder {
	router := gin.New()
	bucket.RegisterRoutes(router, slog.New(slog.DiscardHandler))
	response := httptest.NewRecorder()
	router.ServeHTTP(response, httptest.NewRequestWithContext(t.Context(), http.MethodGet, model.GetCoverPath(key), nil))
	return response
}
