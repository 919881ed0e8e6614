// Package mail renders transactional mail and sends it over SMTP.
package mail

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"net/url"
	"strconv"

	gomail "github.com/wneessen/go-mail"
)

var defaultPorts = map[string]string{"smtp": "587", "smtps": "465"}

// Config holds the package's settings. Without SMTPURL, the server sends no mail.
type Config struct {
	SMTPURL string `env:"SMTP_URL"`
	From    string `env:"MAIL_FROM"`
}

// Sender delivers messages to one SMTP server.
type Sender struct {
	client *gomail.Client
	from   *netmail.Address
}

// NewSender validates config and does not connect. It returns nil if mail is not configured.
func NewSender(config Config) (*Sender, error) {
	if config.SMTPURL == "" {
		return nil, nil
	}
	from, err := netmail.ParseAddress(config.From)
	if err != nil {
		return nil, fmt.Errorf("MAIL_FROM %q is not an address such as \"Versicle <lyrics@example.org>\"", config.From)
	}
	from.Name = cmp.Or(from.Name, "Versicle")
	client, err := newClient(config.SMTPURL)
	if err != nil {
		// The cause can quote the password.
		return nil, errors.New("SMTP_URL is malformed: expected smtp://user:password@host:587 or smtps://user:password@host:465")
	}
	return &Sender{client: client, from: from}, nil
}

func newClient(smtpURL string) (*gomail.Client, error) {
	parsed, err := url.Parse(smtpURL)
	if err != nil {
		return nil, err
	}
	defaultPort, ok := defaultPorts[parsed.Scheme]
	if !ok {
		return nil, fmt.Errorf("unsupported scheme %q", parsed.Scheme)
	}
	port, err := strconv.Atoi(cmp.Or(parsed.Port(), defaultPort))
	if err != nil {
		return nil, err
	}
	options := []gomail.Option{gomail.WithPort(port), selectEncryption(parsed)}
	if password, ok := parsed.User.Password(); ok {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(parsed.User.Username()), gomail.WithPassword(password))
	}
	return gomail.NewClient(parsed.Hostname(), options...)
}

// selectEncryption requires TLS for every host but this one, because mail carries password reset links.
func selectEncryption(smtpURL *url.URL) gomail.Option {
	switch host := smtpURL.Hostname(); {
	case smtpURL.Scheme == "smtps":
		return gomail.WithSSL()
	case host == "localhost" || net.ParseIP(host).IsLoopback():
		return gomail.WithTLSPolicy(gomail.NoTLS)
	default:
		return gomail.WithTLSPolicy(gomail.TLSMandatory)
	}
}

// Send renders message and delivers it.
func (s *Sender) Send(ctx context.Context, message Message) error {
	subject, body := message.renderText()
	encoded := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	encoded.FromMailAddress(s.from)
	encoded.ToMailAddress(&netmail.Address{Address: message.Recipient})
	encoded.Subject(subject)
	encoded.SetBodyString(gomail.TypeTextPlain, body)
	if err := s.client.DialAndSendWithContext(ctx, encoded); err != nil {
		return fmt.Errorf("send %s mail: %w", message.Kind, err)
	}
	return nil
}
