package model

// Outcome is the conclusion of one lookup. Only OutcomeAbsent counts toward a takedown.
type Outcome string

const (
	OutcomeFound        Outcome = "found"
	OutcomeAbsent       Outcome = "absent"
	OutcomeInconclusive Outcome = "inconclusive"
)

// UnknownReason says why there is no conclusive result.
type UnknownReason string

// Reasons that a platform adapter reports.
const (
	ReasonCredentialsRejected UnknownReason = "credentials_rejected"
	ReasonRateLimited         UnknownReason = "rate_limited"
	ReasonQuotaExhausted      UnknownReason = "quota_exhausted"
	ReasonTimeout             UnknownReason = "timeout"
	ReasonUnavailable         UnknownReason = "unavailable"
	ReasonInvalidResponse     UnknownReason = "invalid_response"
	// ReasonUnverifiable means that a valid response does not show playability.
	ReasonUnverifiable UnknownReason = "unverifiable"
	// ReasonProfileRequired means that the lookup needs the artist's profile ID.
	ReasonProfileRequired   UnknownReason = "profile_required"
	ReasonMarketUnsupported UnknownReason = "market_unsupported"
)

// Reasons that the server derives.
const (
	ReasonNotConfigured UnknownReason = "not_configured"
	ReasonNotCheckedYet UnknownReason = "not_checked_yet"
	// ReasonConfirming means that a first miss awaits its confirmation check.
	ReasonConfirming UnknownReason = "confirming"
	// ReasonPlatformIncident means that most listings of many accounts are absent at once.
	ReasonPlatformIncident UnknownReason = "platform_incident"
	// ReasonDeferred means that the check skipped the platform to spread its daily quota.
	ReasonDeferred UnknownReason = "deferred"
	// ReasonOverdue means that no check has run for 24 hours past the due time.
	ReasonOverdue UnknownReason = "overdue"
)

// Capabilities declares what a platform's interface exposes.
type Capabilities struct {
	HasUPC  bool
	HasISRC bool
	HasDate bool
	// HasOriginalDate is false when the date can be that of the delivery, as on Deezer.
	HasOriginalDate bool
	HasProfileScan  bool
}

// Observation is what one platform showed for one artist during one check.
type Observation struct {
	// Lookups has one entry for each requested release, keyed by release ID.
	Lookups map[string]Lookup
	// ProfileScan is nil when no scan was requested or the artist has no profile ID.
	ProfileScan *ProfileScan
}

// Lookup is the result for one release on one platform.
type Lookup struct {
	Outcome Outcome
	// Edition is set for OutcomeFound. It is the stored edition while that is live,
	// and otherwise its replacement.
	Edition *Edition
	// IsBlockedInMarket is set for OutcomeAbsent when the platform shows the
	// release as available in other countries.
	IsBlockedInMarket bool
	// OtherEditions holds the result of ReleaseQuery.FindOtherEditions, without Edition.
	OtherEditions []Edition
	// IsEditionSearchComplete is true when that search ran and no request of it failed.
	IsEditionSearchComplete bool
	// Failure is set for OutcomeInconclusive.
	Failure *Failure
}

// ProfileScan lists the live editions on the artist's profiles, own releases and
// guest appearances included.
type ProfileScan struct {
	Editions []Edition
	// Failure is set when the scan is incomplete. Editions then holds those that were read whole.
	Failure *Failure
}

// Failure explains an inconclusive result.
type Failure struct {
	Reason UnknownReason
	// Detail is the technical cause for the operator. It contains no credential.
	Detail string
}
