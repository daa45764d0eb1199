package website

import (
	"crypto/sha256"
	"embed"
	"encoding/json"
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
)

//go:embed static
var staticFiles embed.FS

// iconsJSON has 24 by 24 SVG paths from Material Design Icons (Apache-2.0) and,
// under their platform codes, from Simple Icons (CC0-1.0).
//
//go:embed icons.json
var iconsJSON []byte

var (
	assetPaths = buildAssetPaths()
	iconPaths  = parseIconPaths()
)

// buildAssetPaths adds a content hash to each file's URL, so that browsers can cache it indefinitely.
func buildAssetPaths() map[string]string {
	paths := map[string]string{}
	for _, file := range lo.Must(staticFiles.ReadDir("static")) {
		hash := sha256.Sum256(lo.Must(staticFiles.ReadFile("static/" + file.Name())))
		paths[file.Name()] = fmt.Sprintf("/web/static/%s?v=%.6x", file.Name(), hash)
	}
	return paths
}

func parseIconPaths() map[string]string {
	var paths map[string]string
	lo.Must0(json.Unmarshal(iconsJSON, &paths))
	return paths
}

func getIconPath(name string) (string, error) {
	path, isKnown := iconPaths[name]
	if !isKnown {
		return "", fmt.Errorf("icon %q is not in icons.json", name)
	}
	return path, nil
}

func serveAsset(c *gin.Context) error {
	if !lo.HasKey(assetPaths, c.Param("name")) {
		return model.ErrNotFound
	}
	c.Header("Cache-Control", "public, max-age=31536000, immutable")
	c.FileFromFS("static/"+c.Param("name"), http.FS(staticFiles))
	return nil
}
