package alerttext

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/internal/model"
)

func TestGetAdvice_FollowsLikelyCause(t *testing.T) {
	for cause, expected := range map[model.LikelyCause]string{
		model.CauseDelivery:           "Only one store dropped it, which usually points to a delivery problem. Ask DistroKid to send it to Spotify again.",
		model.CauseReleaseClaim:       "the likely cause is a fraud or copyright claim. Look for a notice from DistroKid before you upload it again.",
		model.CauseDistributorAccount: "the likely cause is the account, such as a failed payment. Check your account and its payment with DistroKid first.",
		model.CauseNone:               "Ask DistroKid for the reason",
	} {
		group := buildGroup(model.KindReleaseRemoved, 1, 1)
		group.LikelyCause = cause

		assert.Contains(t, GetAdvice(group, "DistroKid"), expected)
	}
}

func TestGetAdvice_GivesEachKindItsNextStep(t *testing.T) {
	for kind, expected := range map[model.AlertKind]string{
		model.KindMarketBlocked:   "Ask Ditto to make it available in the United States again.",
		model.KindTrackUnplayable: "Look for a notice from Ditto",
		model.KindReleaseNoShow:   "Check its status with Ditto and ask them to send it to Spotify.",
		model.KindForeignRelease:  "Ask for it to be moved off your profile.",
		model.KindMisfiledRelease: "Ask Ditto to move it to your profile",
		model.KindDetailsChanged:  "ask Ditto to correct it.",
		model.KindMoveMismatch:    "leave it up",
	} {
		assert.Contains(t, GetAdvice(buildGroup(kind, 1, 1), "Ditto"), expected)
	}
}

func TestGetAdvice_WorksWithoutDistributorName(t *testing.T) {
	assert.Contains(t, GetAdvice(buildGroup(model.KindDetailsChanged, 1, 1), ""), "ask your distributor to correct it.")
}

func TestGetAdvice_DisclosesTitleComparison(t *testing.T) {
	alert := buildAlert(model.KindForeignRelease)
	alert.Platform, alert.Evidence.MatchedBy = model.PlatformPandora, model.MatchedByTitle

	assert.Contains(t, GetAdvice(SummarizeAlerts([]model.Alert{alert}), ""), "Pandora doesn’t show ISRCs, so we compared titles")
}

func TestGetAdvice_AsksNothingAfterCauseEnded(t *testing.T) {
	group := buildGroup(model.KindReleaseRemoved, 1, 1)
	group.FirstAlert.CauseEndedAt = &detectedAt

	assert.Contains(t, GetAdvice(group, "Ditto"), "There’s nothing more to do here.")
}
