// Package mediaurl signs the URLs from which displays and followers download media files.
package mediaurl

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"
)

// Signer creates and verifies URLs that each grant access to one file. A URL has no expiry time,
// because a changed URL would restart a playing video. It is valid until its file is deleted.
type Signer struct {
	secretKey []byte
}

// NewSigner returns a Signer that uses the server's secret key.
func NewSigner(secretKey string) Signer {
	return Signer{secretKey: []byte(secretKey)}
}

// SignURL returns the root-relative URL of a media slide's storagePath.
func (s Signer) SignURL(storagePath string) string {
	return "/media/" + storagePath + "?signature=" + s.computeSignature(storagePath)
}

// VerifySignature reports whether signature was issued for storagePath.
func (s Signer) VerifySignature(storagePath, signature string) bool {
	return hmac.Equal([]byte(signature), []byte(s.computeSignature(storagePath)))
}

func (s Signer) computeSignature(storagePath string) string {
	mac := hmac.New(sha256.New, s.secretKey)
	// The prefix separates these signatures from other uses of the same key.
	mac.Write([]byte("media:" + storagePath))
	return base64.RawURLEncoding.EncodeToString(mac.Sum(nil))
}
