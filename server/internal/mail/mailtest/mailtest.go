// Package mailtest runs a real SMTP server inside a test.
package mailtest

import (
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	"net/mail"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

const (
	inboxCapacity  = 100
	receiveTimeout = 30 * time.Second
)

// Mail is a received message with its subject and body decoded.
type Mail struct{ Recipient, Subject, Body string }

// Inbox holds the mail that the server received.
type Inbox struct {
	// URL is the value for SMTP_URL.
	URL   string
	t     testing.TB
	mails chan Mail
}

// Start listens on a loopback port until the test ends.
func Start(t testing.TB) *Inbox {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	inbox := &Inbox{URL: "smtp://" + listener.Addr().String(), t: t, mails: make(chan Mail, inboxCapacity)}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{mails: inbox.mails}, nil
	}))
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	return inbox
}

// ReceiveMail waits for the next mail.
func (i *Inbox) ReceiveMail() Mail {
	i.t.Helper()
	select {
	case received := <-i.mails:
		return received
	case <-time.After(receiveTimeout):
		i.t.Fatalf("no mail arrived within %s", receiveTimeout)
		return Mail{}
	}
}

type session struct {
	mails     chan<- Mail
	recipient string
}

func (*session) Reset()                               {}
func (*session) Logout() error                        { return nil }
func (*session) Mail(string, *smtp.MailOptions) error { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *session) Data(reader io.Reader) error {
	message, err := mail.ReadMessage(reader)
	if err != nil {
		return err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	if err != nil {
		return err
	}
	s.mails <- Mail{Recipient: s.recipient, Subject: subject, Body: string(body)}
	return nil
}
