package website_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"stillspin.app/server/internal/model"
)

func TestDarkStylesheet_AppliesByTheAccountsTheme(t *testing.T) {
	f := newFixture(t)
	expectedMedia := map[model.ThemePreference]string{"system": "(prefers-color-scheme: dark)", "dark": "all", "light": ""}
	for theme, expected := range expectedMedia {
		t.Run(string(theme), func(t *testing.T) {
			lo.Must(f.accounts.UpdatePrefs(t.Context(), f.Account.ID, model.PrefsUpdate{Theme: &theme}))

			assert.Equal(t, expected, f.openPage(t, "/web/plan").getAttribute(`link[href*="dark.css"]`, "media"))
		})
	}
}
