package model

// WebPage is a page of the website that the app can link to.
type WebPage string

const (
	WebPageSetup       WebPage = "setup"
	WebPagePlan        WebPage = "plan"
	WebPageArtists     WebPage = "artists"
	WebPageDistributor WebPage = "distributor"
	WebPageProfiles    WebPage = "profiles"
	WebPageImport      WebPage = "import"
	WebPageReleases    WebPage = "releases"
	WebPageAlerts      WebPage = "alerts"
)
