package devserver

import (
	"context"
	"errors"
	"fmt"

	"github.com/gin-gonic/gin"
	"github.com/samber/lo"

	"stillspin.app/server/dev/devdb"
	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/model"
)

type scenarioRequest struct {
	Scenario fakeplatform.Scenario `json:"scenario"`
	// Platform selects every platform when it is empty.
	Platform model.PlatformCode `json:"platform"`
	UPC      model.UPC          `json:"upc"`
	// ArtistID, in place of UPC, selects every release of the artist.
	ArtistID string `json:"artistId"`
}

func (server *server) handleScenario(c *gin.Context) (any, error) {
	var request scenarioRequest
	if err := bindRequest(c, &request); err != nil {
		return nil, err
	}
	ctx := context.WithoutCancel(c.Request.Context())
	upcs, err := server.listScenarioUPCs(ctx, request)
	if err != nil {
		return nil, err
	}
	if err := server.applyScenario(ctx, request, upcs); err != nil {
		return nil, err
	}
	if request.Scenario != fakeplatform.ScenarioRestore {
		return nil, nil
	}
	// The adapter would otherwise wait out the last Retry-After.
	return nil, server.clearPlatformLimits(ctx)
}

func (server *server) listScenarioUPCs(ctx context.Context, request scenarioRequest) ([]model.UPC, error) {
	if request.ArtistID == "" || request.UPC != "" {
		return []model.UPC{request.UPC}, nil
	}
	releases, err := server.database.ListReleases(ctx)
	upcs := lo.FilterMap(releases, func(release devdb.Release, _ int) (model.UPC, bool) {
		return release.UPC, release.ArtistID == request.ArtistID
	})
	if err == nil && len(upcs) == 0 {
		return nil, fmt.Errorf("releases of artist %q: %w", request.ArtistID, model.ErrNotFound)
	}
	return upcs, err
}

func (server *server) applyScenario(ctx context.Context, request scenarioRequest, upcs []model.UPC) error {
	server.scenarioMutex.Lock()
	defer server.scenarioMutex.Unlock()
	var rejection error
	for _, upc := range upcs {
		if err := server.fakes.platforms.Apply(request.Scenario, request.Platform, upc); err != nil {
			rejection = fmt.Errorf("%w: %w", errInvalidRequest, err)
		}
	}
	return errors.Join(rejection, server.database.SavePlatforms(ctx, server.fakes.platforms))
}

// handleReleaseDay moves an upcoming release's date to yesterday, which has begun in every time zone.
func (server *server) handleReleaseDay(c *gin.Context) (any, error) {
	var request struct {
		UPC string `json:"upc" binding:"required"`
	}
	if err := bindRequest(c, &request); err != nil {
		return nil, err
	}
	yesterday := model.NewReleaseDate(server.clock.Now().AddDate(0, 0, -1))
	if err := server.database.SetUpcomingReleaseDate(c.Request.Context(), model.NormalizeUPC(request.UPC), yesterday); err != nil {
		return nil, fmt.Errorf("upcoming release with UPC %q: %w", request.UPC, err)
	}
	return nil, nil
}

// handleCheck responds when the check has finished and its email is in the inbox.
func (server *server) handleCheck(c *gin.Context) (any, error) {
	var request struct {
		ArtistID string `json:"artistId" binding:"required,uuid"`
	}
	if err := bindRequest(c, &request); err != nil {
		return nil, err
	}
	ctx := context.WithoutCancel(c.Request.Context())
	check, err := server.app.Checks.RunArtistCheck(ctx, request.ArtistID)
	if err != nil {
		return nil, err
	}
	err = errors.Join(server.app.Outbox.DeliverDueEntries(ctx), server.database.WaitForDelivery(ctx, check.ID))
	return gin.H{"id": check.ID, "state": check.State}, err
}

func bindRequest(c *gin.Context, request any) error {
	if err := c.ShouldBindJSON(request); err != nil {
		return fmt.Errorf("%w: %w", errInvalidRequest, err)
	}
	return nil
}
