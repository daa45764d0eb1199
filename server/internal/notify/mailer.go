// Package notify sends email and push messages to an account's owner. A sign-in
// code is sent during its request; everything else goes through the outbox.
package notify

import (
	"context"
	"fmt"
	netmail "net/mail"
	"strings"
	"time"

	"github.com/wneessen/go-mail"
)

// smtpTimeout lets a sign-in request fail before the app's own 15-second timeout.
const smtpTimeout = 10 * time.Second

// Security is how the connection to the SMTP server is encrypted.
type Security string

const (
	SecuritySTARTTLS Security = "starttls"
	SecurityTLS      Security = "tls"
	SecurityNone     Security = "none"
)

var securityOptions = map[Security]mail.Option{
	SecuritySTARTTLS: mail.WithTLSPolicy(mail.TLSMandatory),
	SecurityTLS:      mail.WithSSL(),
	SecurityNone:     mail.WithTLSPolicy(mail.NoTLS),
}

// SMTPConfig is the operator's mail relay.
type SMTPConfig struct {
	Host     string   `env:"SMTP_HOST,notEmpty"`
	Port     int      `env:"SMTP_PORT" envDefault:"587"`
	Security Security `env:"SMTP_SECURITY" envDefault:"starttls"`
	Username string   `env:"SMTP_USERNAME"`
	Password string   `env:"SMTP_PASSWORD"`
	From     string   `env:"MAIL_FROM,notEmpty"`
}

// Mailer sends each email on its own connection. It is safe for concurrent use.
type Mailer struct {
	client *mail.Client
	from   *netmail.Address
}

// NewMailer validates config without connecting.
func NewMailer(config SMTPConfig) (*Mailer, error) {
	from, err := netmail.ParseAddress(config.From)
	if err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM %q: %w", config.From, err)
	}
	securityOption, isKnown := securityOptions[config.Security]
	if !isKnown {
		return nil, fmt.Errorf("SMTP_SECURITY is %q, expected starttls, tls or none", config.Security)
	}
	options := []mail.Option{securityOption, mail.WithPort(config.Port), mail.WithTimeout(smtpTimeout)}
	if config.Username != "" {
		options = append(options,
			mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover), mail.WithUsername(config.Username), mail.WithPassword(config.Password))
	}
	client, err := mail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create client for SMTP_HOST %q and SMTP_PORT %d: %w", config.Host, config.Port, err)
	}
	return &Mailer{client: client, from: from}, nil
}

// SendSignInCode returns when the SMTP server has accepted the email.
func (mailer *Mailer) SendSignInCode(ctx context.Context, recipient, code string) error {
	return mailer.sendEmail(ctx, recipient, email{
		Subject:      code + " is your Stillspin code",
		TemplateName: "sign_in_code",
		Content:      code,
	})
}

func (mailer *Mailer) sendEmail(ctx context.Context, recipient string, content email) error {
	message, err := mailer.buildMessage(recipient, content)
	if err != nil {
		return fmt.Errorf("build %s email: %w", content.TemplateName, err)
	}
	// A failed QUIT is an error after delivery, and a retry would send a duplicate.
	if err := mailer.client.DialAndSendWithContext(ctx, message); err != nil && !message.IsDelivered() {
		return fmt.Errorf("send %s email: %w", content.TemplateName, err)
	}
	return nil
}

func (mailer *Mailer) buildMessage(recipient string, content email) (*mail.Msg, error) {
	message := mail.NewMsg(mail.WithNoDefaultUserAgent())
	message.FromMailAddress(mailer.from)
	if err := message.To(recipient); err != nil {
		return nil, err
	}
	message.Subject(sanitizeSubject(content.Subject))
	message.SetGenHeader("Auto-Submitted", "auto-generated")
	if content.ID != "" {
		_, domain, _ := strings.Cut(mailer.from.Address, "@")
		message.SetMessageIDWithValue(content.ID + "@" + domain)
	}
	if content.UnsubscribeURL != "" {
		message.SetListUnsubscribe(content.UnsubscribeURL)
		message.SetListUnsubscribePost()
	}
	if err := message.SetBodyTextTemplate(textTemplates.Lookup(content.TemplateName+".txt"), content); err != nil {
		return nil, err
	}
	return message, message.AddAlternativeHTMLTemplate(htmlTemplates.Lookup(content.TemplateName+".html"), content)
}
