package fakemail

import (
	"errors"
	"fmt"
	"io"
	"strings"
	"time"

	"github.com/emersion/go-message/mail"
	"github.com/emersion/go-smtp"

	"stillspin.app/server/internal/model"
)

var errUnavailable = &smtp.SMTPError{Code: 451, Message: "Service unavailable"}

// session implements smtp.Session for one connection.
type session struct {
	inbox      *Inbox
	recipients []string
}

func (session *session) Mail(string, *smtp.MailOptions) error {
	if session.inbox.isUnavailable.Load() {
		return errUnavailable
	}
	return nil
}

func (session *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	session.recipients = append(session.recipients, recipient)
	return nil
}

func (session *session) Data(content io.Reader) error {
	message, err := parseMessage(content)
	if err != nil {
		return fmt.Errorf("parse message: %w", err)
	}
	for _, recipient := range session.recipients {
		message.ID = model.NewID()
		message.To = recipient
		session.inbox.addMessage(message)
	}
	return nil
}

func (session *session) Reset() {
	session.recipients = nil
}

func (session *session) Logout() error {
	return nil
}

func parseMessage(content io.Reader) (Message, error) {
	reader, err := mail.CreateReader(content)
	if err != nil {
		return Message{}, err
	}
	subject, err := reader.Header.Subject()
	if err != nil {
		return Message{}, err
	}
	bodies, err := readBodiesByMediaType(reader)
	if err != nil {
		return Message{}, err
	}
	message := Message{
		Subject:    subject,
		Text:       bodies["text/plain"],
		HTML:       bodies["text/html"],
		ReceivedAt: time.Now(),
		Header:     reader.Header.Map(),
	}
	if match := codeSubjectPattern.FindStringSubmatch(subject); match != nil {
		message.Code = match[1]
	}
	return message, nil
}

func readBodiesByMediaType(reader *mail.Reader) (map[string]string, error) {
	bodies := map[string]string{}
	for {
		part, err := reader.NextPart()
		if errors.Is(err, io.EOF) {
			return bodies, nil
		}
		if err != nil {
			return nil, err
		}
		body, err := io.ReadAll(part.Body)
		if err != nil {
			return nil, err
		}
		mediaType, _, _ := strings.Cut(part.Header.Get("Content-Type"), ";")
		bodies[mediaType] = strings.ReplaceAll(string(body), "\r\n", "\n")
	}
}
