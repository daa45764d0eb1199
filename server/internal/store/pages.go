package store

import (
	"cmp"
	"encoding/base64"
	"encoding/json"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stillspin.app/server/internal/model"
)

const defaultPageSize = 50

// ErrInvalidCursor rejects a cursor that no page returned.
var ErrInvalidCursor = &model.ValidationError{Field: "cursor", Message: "This link to a page of the list is not valid."}

// PageRequest selects one page of a list. Its zero value selects the first page at the default size.
type PageRequest struct {
	Cursor string
	Limit  int
}

// Page is part of a list. NextCursor is empty on the last page.
type Page[Row any] struct {
	Items      []Row
	NextCursor string
}

// pageKey is the sort key of a page's last row. Each list sets the fields that it sorts by.
type pageKey struct {
	IsUnread bool              `json:"isUnread,omitzero"`
	Time     time.Time         `json:"time,omitzero"`
	Date     model.ReleaseDate `json:"date,omitzero"`
	ID       uuid.UUID         `json:"id"`
}

// keyset is the sort order of a list. A page starts after the previous page's
// last key, so its cost does not depend on its position.
type keyset[Row any] struct {
	order string
	// afterKeyCondition refers to the fields of pageKey as named parameters.
	afterKeyCondition string
	getKey            func(Row) pageKey
}

func (keys keyset[Row]) findPage(query *gorm.DB, request PageRequest) (Page[Row], error) {
	if request.Cursor != "" {
		key, err := decodeCursor(request.Cursor)
		if err != nil {
			return Page[Row]{}, err
		}
		query = query.Where(keys.afterKeyCondition, key)
	}

	// One more row than requested shows whether a next page exists.
	pageSize := cmp.Or(request.Limit, defaultPageSize)
	var rows []Row
	if err := query.Order(keys.order).Limit(pageSize + 1).Find(&rows).Error; err != nil {
		return Page[Row]{}, err
	}
	if len(rows) <= pageSize {
		return Page[Row]{Items: rows}, nil
	}
	nextCursor, err := encodeCursor(keys.getKey(rows[pageSize-1]))
	return Page[Row]{Items: rows[:pageSize], NextCursor: nextCursor}, err
}

func encodeCursor(key pageKey) (string, error) {
	keyJSON, err := json.Marshal(key)
	return base64.RawURLEncoding.EncodeToString(keyJSON), err
}

func decodeCursor(cursor string) (pageKey, error) {
	var key pageKey
	keyJSON, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil || json.Unmarshal(keyJSON, &key) != nil || model.NormalizeReleaseDate(string(key.Date)) != key.Date {
		return pageKey{}, ErrInvalidCursor
	}
	return key, nil
}
