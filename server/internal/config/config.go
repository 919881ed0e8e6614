// Package config reads the server's settings from environment variables.
package config

import (
	"fmt"
	"log/slog"
	"net"
	"net/url"
	"strings"

	"github.com/caarlos0/env/v11"
)

const minSecretKeyLength = 32

// Environment maps environment variable names to values.
type Environment map[string]string

// Config holds the shared settings. A feature with settings of its own declares its own struct.
type Config struct {
	ListenAddress    string     `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	DatabaseURL      string     `env:"DATABASE_URL,notEmpty"`
	DatabasePoolSize int        `env:"DATABASE_POOL_SIZE" envDefault:"20"`
	RedisURL         string     `env:"REDIS_URL" envDefault:"redis://127.0.0.1:6379"`
	RedisNamespace   string     `env:"REDIS_NAMESPACE" envDefault:"versicle"`
	SecretKey        string     `env:"SECRET_KEY,notEmpty"`
	PublicURL        string     `env:"PUBLIC_URL"`
	WebDirectory     string     `env:"WEB_DIRECTORY"`
	TrustedProxies   []string   `env:"TRUSTED_PROXIES"`
	LogLevel         slog.Level `env:"LOG_LEVEL" envDefault:"info"`
}

// Parse fills target, a pointer to a struct with `env` tags.
func (e Environment) Parse(target any) error {
	if err := env.ParseWithOptions(target, env.Options{Environment: e}); err != nil {
		return fmt.Errorf("invalid configuration: %w", err)
	}
	return nil
}

// Load parses and validates the shared settings. PublicURL has no trailing slash.
func Load(environment Environment) (Config, error) {
	var config Config
	if err := environment.Parse(&config); err != nil {
		return Config{}, err
	}
	if config.PublicURL == "" {
		config.PublicURL = "http://" + config.ListenAddress
	}
	config.PublicURL = strings.TrimRight(config.PublicURL, "/")
	return config, config.validate()
}

func (c Config) validate() error {
	if len(c.SecretKey) < minSecretKeyLength {
		return fmt.Errorf("SECRET_KEY has %d characters: minimum is %d", len(c.SecretKey), minSecretKeyLength)
	}
	if c.DatabasePoolSize < 2 {
		return fmt.Errorf("DATABASE_POOL_SIZE is %d: minimum is 2", c.DatabasePoolSize)
	}
	parsed, err := url.Parse(c.PublicURL)
	if err != nil || (parsed.Scheme != "http" && parsed.Scheme != "https") || parsed.Host == "" || parsed.Path != "" {
		return fmt.Errorf("PUBLIC_URL %q is not an origin such as https://lyrics.example.org", c.PublicURL)
	}
	for _, proxy := range c.TrustedProxies {
		if _, _, err := net.ParseCIDR(proxy); err != nil && net.ParseIP(proxy) == nil {
			return fmt.Errorf("TRUSTED_PROXIES entry %q is not an IP address or a CIDR range", proxy)
		}
	}
	return nil
}
