// Package secret generates and hashes tokens and typed codes.
package secret

import (
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"encoding/hex"
	"strings"
	"unicode"
)

// codeAlphabet omits the look-alike characters 0, O, 1 and I. Its length divides 256, so sampling is unbiased.
const codeAlphabet = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"

// NewToken returns a URL-safe token with at least 128 random bits.
func NewToken() string {
	return rand.Text()
}

// NewCode returns a random code for people to read and type.
func NewCode(length int) string {
	code := make([]byte, length)
	rand.Read(code)
	for index, value := range code {
		code[index] = codeAlphabet[int(value)%len(codeAlphabet)]
	}
	return string(code)
}

// NormalizeCode converts a typed code to upper case and removes spaces and hyphens.
func NormalizeCode(typed string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsSpace(character) || unicode.Is(unicode.Dash, character) {
			return -1
		}
		return unicode.ToUpper(character)
	}, typed)
}

// Hash returns the hexadecimal SHA-256 digest under which a token is stored.
func Hash(token string) string {
	digest := sha256.Sum256([]byte(token))
	return hex.EncodeToString(digest[:])
}

// DeriveKey returns a signing key for one purpose, so that a signature is never valid for another.
func DeriveKey(secretKey, purpose string) []byte {
	mac := hmac.New(sha256.New, []byte(secretKey))
	mac.Write([]byte(purpose))
	return mac.Sum(nil)
}
