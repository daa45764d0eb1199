package transport

import "stillspin.app/server/internal/model"

// MaxPageCount bounds every paging loop, so that a repeating link cannot hold a worker.
const MaxPageCount = 200

// ErrTooManyPages means that a list had not ended after MaxPageCount pages.
var ErrTooManyPages = NewError(model.ReasonInvalidResponse, "list has more than %d pages", MaxPageCount)

// FollowPages calls readPage for link and for each link that it returns, until one is empty.
func FollowPages(link string, readPage func(link string) (nextLink string, err error)) error {
	for pageCount := 0; link != ""; pageCount++ {
		if pageCount == MaxPageCount {
			return ErrTooManyPages
		}
		var err error
		if link, err = readPage(link); err != nil {
			return err
		}
	}
	return nil
}
