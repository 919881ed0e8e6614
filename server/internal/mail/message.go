package mail

import (
	"strings"

	"golang.org/x/text/language"
)

// Kind selects a message's text.
type Kind string

// The kinds of mail that the server sends.
const (
	KindWelcome       Kind = "welcome"
	KindPasswordReset Kind = "password-reset"
	KindDeletion      Kind = "deletion"
)

// Message is a mail before rendering.
type Message struct {
	Kind      Kind
	Recipient string
	// AcceptLanguage is the header of the request that caused the mail.
	AcceptLanguage string
	// URL replaces {url} in the body.
	URL string
}

type template struct{ subject, body string }

// languageMatcher lists its languages in the order of templates. The first is the fallback.
var languageMatcher = language.NewMatcher([]language.Tag{language.English, language.Spanish, language.Portuguese})

var templates = []map[Kind]template{
	{
		KindWelcome: {"Welcome to Versicle",
			"Your Versicle account is ready. It keeps your rooms, songs and playlists.\n\n" +
				"Sign in with this email on any phone or tablet, or in a browser:\n\n{url}\n"},
		KindPasswordReset: {"Reset your Versicle password",
			"Open this link to choose a new password:\n\n{url}\n\n" +
				"It works once, for one hour. If you didn’t ask for it, ignore this email and your password stays the same.\n"},
		KindDeletion: {"Your Versicle account has been deleted",
			"Your account has been deleted, with all its rooms, songs, playlists and media.\n\nThank you for using Versicle.\n"},
	},
	{
		KindWelcome: {"Te damos la bienvenida a Versicle",
			"Tu cuenta de Versicle está lista. En ella se guardan tus salas, canciones y listas.\n\n" +
				"Inicia sesión con este correo en cualquier teléfono o tableta, o en un navegador:\n\n{url}\n"},
		KindPasswordReset: {"Restablece tu contraseña de Versicle",
			"Abre este enlace para elegir una contraseña nueva:\n\n{url}\n\n" +
				"Sirve una sola vez, durante una hora. Si no lo pediste, ignora este correo y tu contraseña seguirá igual.\n"},
		KindDeletion: {"Tu cuenta de Versicle se ha eliminado",
			"Tu cuenta se ha eliminado, con todas sus salas, canciones, listas y archivos.\n\nGracias por usar Versicle.\n"},
	},
	{
		KindWelcome: {"Boas-vindas ao Versicle",
			"Sua conta do Versicle está pronta. Ela guarda suas salas, músicas e playlists.\n\n" +
				"Entre com este e-mail em qualquer celular ou tablet, ou em um navegador:\n\n{url}\n"},
		KindPasswordReset: {"Redefina sua senha do Versicle",
			"Abra este link para escolher uma nova senha:\n\n{url}\n\n" +
				"Ele funciona uma única vez, por uma hora. Se você não o pediu, ignore este e-mail e sua senha continuará a mesma.\n"},
		KindDeletion: {"Sua conta do Versicle foi excluída",
			"Sua conta foi excluída, com todas as salas, músicas, playlists e mídias.\n\nAgradecemos por usar o Versicle.\n"},
	},
}

func (m Message) renderText() (subject, body string) {
	_, languageIndex := language.MatchStrings(languageMatcher, m.AcceptLanguage)
	selected := templates[languageIndex][m.Kind]
	return selected.subject, strings.ReplaceAll(selected.body, "{url}", m.URL)
}
