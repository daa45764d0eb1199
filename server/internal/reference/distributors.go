// Package reference lists the distributors and the platforms' dashboards and
// report channels. A support or report address is included only if its owner
// or a distributor's help centre publishes it; none is guessed.
package reference

import (
	"cmp"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
)

// OtherDistributorID stands for every distributor that is not listed.
const OtherDistributorID = "other"

// Distributor is a company that delivers releases to the platforms. Most publish
// no SupportEmail.
type Distributor struct {
	ID           string
	Name         string
	SupportEmail string
	SupportURL   string
}

// Distributors is sorted by name, with "Other" last.
var Distributors = []Distributor{
	{ID: "amuse", Name: "Amuse", SupportURL: "https://support.amuse.io"},
	{ID: "awal", Name: "AWAL", SupportURL: "https://kb.awal.com"},
	{ID: "believe", Name: "Believe", SupportURL: "https://believedigital.zendesk.com"},
	{ID: "cdbaby", Name: "CD Baby", SupportURL: "https://support.cdbaby.com/hc/en-us"},
	{ID: "distrokid", Name: "DistroKid", SupportURL: "https://support.distrokid.com"},
	{ID: "ditto", Name: "Ditto", SupportURL: "https://support.dittomusic.com", SupportEmail: "support@dittomusic.com"},
	{ID: "emubands", Name: "EmuBands", SupportURL: "https://www.emubands.com"},
	{ID: "horusmusic", Name: "Horus Music", SupportURL: "https://horusmusic.global/company/faqs"},
	{ID: "imusician", Name: "iMusician", SupportURL: "https://imusician.pro"},
	{ID: "ingrooves", Name: "Ingrooves", SupportURL: "https://centralhelp.ingrooves.com", SupportEmail: "musicsupport@ingrooves.com"},
	{ID: "lacupula", Name: "La Cupula", SupportURL: "https://support.lacupulamusic.com", SupportEmail: "support@lacupulamusic.com"},
	{ID: "landr", Name: "LANDR"},
	{ID: "onerpm", Name: "ONErpm"},
	{ID: "routenote", Name: "RouteNote", SupportURL: "https://support.routenote.com", SupportEmail: "support@routenote.com"},
	{ID: "soundrop", Name: "Soundrop", SupportURL: "https://support.soundrop.com"},
	{ID: "symphonic", Name: "Symphonic", SupportURL: "https://support.symdistro.com"},
	{ID: "toolost", Name: "Too Lost", SupportURL: "https://help.toolost.com"},
	{ID: "tunecore", Name: "TuneCore", SupportURL: "https://support.tunecore.com/hc/articles/115006501747-Contact-Us"},
	{ID: "unitedmasters", Name: "UnitedMasters", SupportURL: "https://support.unitedmasters.com"},
	{ID: OtherDistributorID, Name: "Other"},
}

// FindDistributor returns the distributor with distributorID.
func FindDistributor(distributorID string) (Distributor, bool) {
	return lo.Find(Distributors, func(distributor Distributor) bool { return distributor.ID == distributorID })
}

// ValidateDistributorID rejects an ID that is not in Distributors.
func ValidateDistributorID(distributorID string) error {
	if _, isListed := FindDistributor(distributorID); !isListed {
		return &model.ValidationError{Field: "distributorId", Message: "Choose a distributor from the list."}
	}
	return nil
}

// GetDistributorName returns a name for use in a sentence, or "" for no distributor and for "Other".
func GetDistributorName(distributorID *string) string {
	if distributorID == nil || *distributorID == OtherDistributorID {
		return ""
	}
	distributor, _ := FindDistributor(*distributorID)
	return distributor.Name
}

// GetGroupDistributorName returns GetDistributorName for the advice on an alert group.
// A release that has moved has its own distributor instead of the artist's.
func GetGroupDistributorName(group model.AlertGroup, artistDistributorID *string) string {
	return GetDistributorName(cmp.Or(lo.FromPtr(group.FirstAlert.Release).DistributorID, artistDistributorID))
}
