// Package fakemail is a loopback SMTP server that keeps every message in memory
// and relays none.
package fakemail

import (
	"context"
	"fmt"
	"net"
	"net/textproto"
	"regexp"
	"slices"
	"strings"
	"sync"
	"sync/atomic"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/samber/lo"

	"stillspin.app/server/internal/notify"
)

const host = "127.0.0.1"

var codeSubjectPattern = regexp.MustCompile(`^(\d{6}) is your Stillspin code$`)

// Message is a received email.
type Message struct {
	ID string `json:"id"`
	// To is the envelope recipient. An email to several recipients is stored once for each.
	To         string               `json:"to"`
	Subject    string               `json:"subject"`
	Text       string               `json:"text"`
	HTML       string               `json:"html"`
	ReceivedAt time.Time            `json:"receivedAt"`
	Header     textproto.MIMEHeader `json:"-"`
	// Code is set for a sign-in email.
	Code string `json:"code,omitempty"`
}

// Inbox is a running SMTP server. It is safe for concurrent use.
type Inbox struct {
	listener      net.Listener
	isUnavailable atomic.Bool

	mutex    sync.Mutex
	messages []Message
}

// Start listens on a free loopback port.
func Start() (*Inbox, error) {
	listener, err := new(net.ListenConfig).Listen(context.Background(), "tcp", host+":0")
	if err != nil {
		return nil, fmt.Errorf("listen for SMTP: %w", err)
	}
	inbox := &Inbox{listener: listener}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{inbox: inbox}, nil
	}))
	go func() { _ = server.Serve(listener) }()
	return inbox, nil
}

// Close stops accepting connections.
func (inbox *Inbox) Close() {
	_ = inbox.listener.Close()
}

// GetSMTPConfig returns the settings that make a notify.Mailer deliver here.
func (inbox *Inbox) GetSMTPConfig() notify.SMTPConfig {
	return notify.SMTPConfig{
		Host:     host,
		Port:     inbox.listener.Addr().(*net.TCPAddr).Port,
		Security: notify.SecurityNone,
		From:     "Stillspin <alerts@stillspin.example>",
	}
}

// SetAvailable with false makes the server refuse mail with a temporary error.
func (inbox *Inbox) SetAvailable(isAvailable bool) {
	inbox.isUnavailable.Store(!isAvailable)
}

// ListMessages returns the messages for recipient, or all when it is empty, newest first.
func (inbox *Inbox) ListMessages(recipient string) []Message {
	inbox.mutex.Lock()
	defer inbox.mutex.Unlock()
	messages := lo.Filter(inbox.messages, func(message Message, _ int) bool {
		return recipient == "" || strings.EqualFold(message.To, strings.TrimSpace(recipient))
	})
	slices.Reverse(messages)
	return messages
}

// GetNewestCode returns the last sign-in code sent to recipient, or "".
func (inbox *Inbox) GetNewestCode(recipient string) string {
	message, _ := lo.Find(inbox.ListMessages(recipient), func(message Message) bool { return message.Code != "" })
	return message.Code
}

// Clear removes every message.
func (inbox *Inbox) Clear() {
	inbox.mutex.Lock()
	defer inbox.mutex.Unlock()
	inbox.messages = nil
}

func (inbox *Inbox) addMessage(message Message) {
	inbox.mutex.Lock()
	defer inbox.mutex.Unlock()
	inbox.messages = append(inbox.messages, message)
}
