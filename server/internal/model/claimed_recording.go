package model

// RecordingClaim is the user's reason for accepting a recording on their profile.
type RecordingClaim string

const (
	ClaimMine     RecordingClaim = "mine"
	ClaimFeatured RecordingClaim = "featured"
)

// ClaimedRecording is a recording outside the catalog that raises no wrong-credit alert.
type ClaimedRecording struct {
	ArtistID string `gorm:"primaryKey"`
	// ISRC is empty when the alert came from a platform that exposes none.
	ISRC  ISRC   `gorm:"primaryKey"`
	Title string `gorm:"primaryKey"`
	Claim RecordingClaim
}
