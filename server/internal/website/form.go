package website

import (
	"errors"
	"net/url"

	"github.com/gin-gonic/gin"

	"stillspin.app/server/internal/model"
)

// form holds the values that a page's inputs show, and the message for each invalid field.
type form struct {
	values url.Values
	errors map[string]string
}

// field is one input of a form.
type field struct {
	Name  string
	Value string
	Error string
}

// GetField returns the state of the input with the name.
func (f form) GetField(name string) field {
	return field{Name: name, Value: f.values.Get(name), Error: f.errors[name]}
}

// HasErrors reports whether any field is invalid.
func (f form) HasErrors() bool {
	return len(f.errors) > 0
}

// getFormValue replaces Gin's PostForm, which would also parse a multipart body to disk.
func getFormValue(c *gin.Context, name string) string {
	return c.Request.PostForm.Get(name)
}

// asRejectedForm returns the submitted values with their messages when err is a
// *model.ValidationError or several joined ones.
func asRejectedForm(c *gin.Context, err error) (form, bool) {
	causes := []error{err}
	var joined interface{ Unwrap() []error }
	if errors.As(err, &joined) {
		causes = joined.Unwrap()
	}
	rejected := form{values: c.Request.PostForm, errors: map[string]string{}}
	for _, cause := range causes {
		if validationError, isValidationError := errors.AsType[*model.ValidationError](cause); isValidationError {
			rejected.errors[validationError.Field] = validationError.Message
		}
	}
	return rejected, rejected.HasErrors()
}
