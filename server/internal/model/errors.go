package model

import "errors"

// Errors that the API and the website each map to a response.
var (
	// ErrNotFound also covers a row that belongs to another account.
	ErrNotFound = errors.New("not found")
	// ErrInvalidState means that the entity's state does not allow the operation.
	ErrInvalidState = errors.New("invalid state")
	// ErrReadOnly means that the account's plan does not allow the write.
	ErrReadOnly = errors.New("plan is read-only")
)

// ValidationError rejects one input field. Message is text for the user.
type ValidationError struct {
	Field   string
	Message string
}

func (err *ValidationError) Error() string {
	return err.Field + ": " + err.Message
}
