package web

import (
	"strings"

	"github.com/gofiber/fiber/v3"
)

func newHeaderMiddleware(publicURL string, isOutput bool) fiber.Handler {
	policy := []string{
		"default-src 'self'",
		// The theme variables are an inline style element, and the panel's popovers inject more.
		"style-src 'self' 'unsafe-inline'",
		"img-src 'self' data: blob:",
		"media-src 'self' blob:",
		// Older Safari and smart TV browsers do not count WebSockets as 'self'.
		"connect-src 'self' blob: " + strings.Replace(publicURL, "http", "ws", 1),
		"object-src 'none'",
		"base-uri 'none'",
		"form-action 'self'",
	}
	headers := map[string]string{
		fiber.HeaderReferrerPolicy:    "no-referrer",
		fiber.HeaderPermissionsPolicy: "camera=(self), microphone=(self), geolocation=()",
	}
	if isOutput {
		headers[fiber.HeaderXRobotsTag] = "noindex, nofollow"
	} else {
		policy = append(policy, "frame-ancestors 'none'")
	}
	if strings.HasPrefix(publicURL, "https:") {
		headers[fiber.HeaderStrictTransportSecurity] = "max-age=31536000"
	}
	headers[fiber.HeaderContentSecurityPolicy] = strings.Join(policy, "; ")

	return func(c fiber.Ctx) error {
		for name, value := range headers {
			c.Set(name, value)
		}
		return c.Next()
	}
}
