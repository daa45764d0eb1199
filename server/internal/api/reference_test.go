package api_test

import (
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"stillspin.app/server/internal/api/contract"
	"stillspin.app/server/internal/model"
)

func TestListDistributors_SortsByNameWithOtherLast(t *testing.T) {
	f := newFixture(t)

	distributors := decodeBody[contract.DistributorList](f.get("/distributors")).Items

	names := lo.Map(distributors, func(distributor contract.Distributor, _ int) string { return strings.ToLower(distributor.Name) })
	assert.IsIncreasing(t, lo.DropRight(names, 1))
	assert.Equal(t, contract.Distributor{ID: "other", Name: "Other"}, lo.LastOrEmpty(distributors))
}

func TestListPlatforms_ListsAllInDisplayOrder(t *testing.T) {
	f := newFixture(t)

	platforms := decodeBody[contract.PlatformList](f.get("/platforms")).Items

	assert.Equal(t, model.AllPlatforms, lo.Map(platforms, func(platform contract.Platform, _ int) model.PlatformCode { return platform.Code }))
}

func TestListPlatforms_KeepsLinksOfDisabledPlatform(t *testing.T) {
	f := newFixture(t)
	delete(f.dependencies.Clients, model.PlatformDeezer)

	platforms := decodeBody[contract.PlatformList](f.get("/platforms")).Items

	assert.True(t, platforms[0].IsEnabled)
	assert.Equal(t, contract.Platform{
		Code:             "deezer",
		IsEnabled:        false,
		Dashboard:        contract.DashboardLink{Label: "Deezer for Creators", URL: "https://creators.deezer.com"},
		CopyrightChannel: contract.ReportChannel{Email: new("dmca@deezer.com")},
	}, platforms[4])
}
