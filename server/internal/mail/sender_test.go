package mail_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"versicle/server/internal/mail"
	"versicle/server/internal/mail/mailtest"
)

func TestNewSender_RejectsAMalformedURLWithoutQuotingThePassword(t *testing.T) {
	_, err := mail.NewSender(mail.Config{SMTPURL: "smtp://user:mail-password@localhost:port", From: "versicle@example.org"})

	require.ErrorContains(t, err, "SMTP_URL")
	assert.NotContains(t, err.Error(), "mail-password")
}

func TestNewSender_RequiresASenderAddress(t *testing.T) {
	_, err := mail.NewSender(mail.Config{SMTPURL: "smtp://localhost"})

	assert.ErrorContains(t, err, "MAIL_FROM")
}

func TestSend_SelectsTheClosestLanguage(t *testing.T) {
	inbox := mailtest.Start(t)
	sender, err := mail.NewSender(mail.Config{SMTPURL: inbox.URL, From: "versicle@example.org"})
	require.NoError(t, err)
	for acceptLanguage, expectedSubject := range map[string]string{
		"":                "Your Versicle account has been deleted",
		"de":              "Your Versicle account has been deleted",
		"es-MX, en;q=0.5": "Tu cuenta de Versicle se ha eliminado",
		"pt-BR":           "Sua conta do Versicle foi excluída",
	} {
		message := mail.Message{Kind: mail.KindDeletion, Recipient: "leader@example.org", AcceptLanguage: acceptLanguage}
		require.NoError(t, sender.Send(t.Context(), message))

		assert.Equal(t, expectedSubject, inbox.ReceiveMail().Subject)
	}
}
