package alerttext

import (
	"cmp"
	"fmt"

	"stillspin.app/server/internal/model"
)

const draftOffer = " We’ll write the draft; you send it."

// GetAdvice returns the group's next step. distributorName is empty when the user has named none.
func GetAdvice(group model.AlertGroup, distributorName string) string {
	if hasEnded(group) {
		return "There’s nothing more to do here. If you sent a report about this, you can close it."
	}
	distributor := cmp.Or(distributorName, "your distributor")
	evidence := group.FirstAlert.Evidence
	switch group.Kind {
	case model.KindReleaseRemoved:
		return getTakedownAdvice(group, distributor) + draftOffer
	case model.KindMarketBlocked:
		return fmt.Sprintf("This usually comes from a release’s territory settings. Ask %s to make %s available in %s again.",
			distributor, getReleasePronoun(group), formatCountry(evidence.Market)) + draftOffer
	case model.KindTrackUnplayable:
		return fmt.Sprintf("When a track goes and its release stays, the likely cause is a claim on that recording or a faulty "+
			"delivery. Look for a notice from %s, then ask them to restore it.", distributor) + draftOffer
	case model.KindReleaseNoShow:
		return fmt.Sprintf("The delivery is probably delayed or was rejected. Check its status with %s and ask them to send "+
			"%s to %s.", distributor, getReleasePronoun(group), formatDestination(group.Platforms)) + draftOffer
	case model.KindForeignRelease:
		return getForeignReleaseAdvice(*group.FirstAlert) + draftOffer
	case model.KindMisfiledRelease:
		return fmt.Sprintf("This usually happens when two artists share a name. Ask %s to move %s to your profile; "+
			"there’s no need to upload again.", distributor, getReleasePronoun(group)) + draftOffer
	case model.KindDetailsChanged:
		return fmt.Sprintf("If you asked for this change, mark it resolved and we’ll watch the new details. "+
			"If not, ask %s to correct it.", distributor) + draftOffer
	case model.KindMoveMismatch:
		return "Play counts and playlist spots may not carry over. If the old version is still up, leave it up, " +
			"and ask the distributor of the new version to match your move kit."
	}
	return ""
}

func getTakedownAdvice(group model.AlertGroup, distributor string) string {
	pronoun := getReleasePronoun(group)
	switch group.LikelyCause {
	case model.CauseDistributorAccount:
		return fmt.Sprintf("When everything goes at once, the likely cause is the account, such as a failed payment. "+
			"Check your account and its payment with %s first. If both look fine, ask them what happened.", distributor)
	case model.CauseReleaseClaim:
		return fmt.Sprintf("When a release goes from every store, the likely cause is a fraud or copyright claim. "+
			"Look for a notice from %s before you upload %s again. If there is none, ask them why.", distributor, pronoun)
	case model.CauseDelivery:
		stores := "some stores"
		if len(group.Platforms) == 1 {
			stores = "one store"
		}
		return fmt.Sprintf("Only %s dropped %s, which usually points to a delivery problem. Ask %s to send %s to %s again.",
			stores, pronoun, distributor, pronoun, formatDestination(group.Platforms))
	default:
		return fmt.Sprintf("Stores don’t say why they remove music. Ask %s for the reason, and to send %s to %s again.",
			distributor, pronoun, formatDestination(group.Platforms))
	}
}

func getForeignReleaseAdvice(alert model.Alert) string {
	advice := "If it isn’t yours, it was probably meant for an artist with the same name. Ask for it to be moved off your profile."
	if alert.Evidence.MatchedBy == model.MatchedByTitle {
		return fmt.Sprintf("%s doesn’t show ISRCs, so we compared titles; listen to it first. %s", alert.Platform.DisplayName(), advice)
	}
	return advice
}

func getReleasePronoun(group model.AlertGroup) string {
	if group.ReleaseCount > 1 {
		return "them"
	}
	return "it"
}

func formatDestination(platforms []model.PlatformCode) string {
	if len(platforms) > maxNamedPlatformCount {
		return "those " + FormatPlatforms(platforms)
	}
	return FormatPlatforms(platforms)
}
