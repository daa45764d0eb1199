package catalog

import (
	"fmt"
	"strings"
)

// namesakeSlugSuffix distinguishes the second profile with a name from the first.
const namesakeSlugSuffix = "_official"

// GetProfile returns the profile with the ID.
func (catalog *Catalog) GetProfile(profileID string) (Profile, bool) {
	catalog.mutex.RLock()
	defer catalog.mutex.RUnlock()
	profile, isFound := catalog.profilesByID[profileID]
	return profile, isFound
}

// GetProfileBySlug returns the profile with the slug, ignoring letter case.
func (catalog *Catalog) GetProfileBySlug(slug string) (Profile, bool) {
	catalog.mutex.RLock()
	defer catalog.mutex.RUnlock()
	profile, isFound := catalog.profilesBySlug[strings.ToLower(slug)]
	return profile, isFound
}

// EnsureProfile returns the profile of the artist with the name, creating it on first use.
func (catalog *Catalog) EnsureProfile(name string) Profile {
	return catalog.ensureProfile(name, "")
}

// EnsureNamesakeProfile returns the profile of another artist with the same name.
func (catalog *Catalog) EnsureNamesakeProfile(name string) Profile {
	return catalog.ensureProfile(name, namesakeSlugSuffix)
}

func (catalog *Catalog) ensureProfile(name, slugSuffix string) Profile {
	catalog.mutex.Lock()
	defer catalog.mutex.Unlock()
	baseSlug := strings.Join(splitWords(name), "-") + slugSuffix
	slug := baseSlug
	for number := 2; catalog.profilesBySlug[slug].ID != ""; number++ {
		if profile := catalog.profilesBySlug[slug]; profile.Name == name {
			return profile
		}
		slug = fmt.Sprintf("%s_%d", baseSlug, number)
	}
	profile := Profile{ID: catalog.generateID(profileResource), Name: name, Slug: slug}
	catalog.addProfile(profile)
	return profile
}

func (catalog *Catalog) addProfile(profile Profile) {
	catalog.profilesByID[profile.ID] = profile
	catalog.profilesBySlug[profile.Slug] = profile
}
