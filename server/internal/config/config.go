// Package config reads the server's settings from environment variables and validates them.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/url"
	"strconv"
	"strings"

	"github.com/caarlos0/env/v11"
)

const minSecretKeyLength = 32

// Config holds the settings that the production and the dev entry share.
type Config struct {
	// ListenHost is empty for all interfaces.
	ListenHost             string      `env:"LISTEN_HOST"`
	Port                   uint16      `env:"PORT" envDefault:"8080"`
	DatabaseURL            string      `env:"DATABASE_URL,required,notEmpty"`
	DatabaseMaxConnections PositiveInt `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
	// RedisURL is required in production. Deployments that share a Redis need different prefixes.
	RedisURL    string `env:"REDIS_URL"`
	RedisPrefix string `env:"REDIS_PREFIX" envDefault:"baton"`
	// ScanIntervalSeconds is the period of background work, and so the usual delay of a reminder.
	ScanIntervalSeconds PositiveInt `env:"SCAN_INTERVAL_SECONDS" envDefault:"5"`
	// PublicURL is the address at which phones reach the server. Emailed links start with it.
	PublicURL string `env:"PUBLIC_URL,required,notEmpty"`
	// SecretKey keys every HMAC. All servers of one deployment share it.
	SecretKey string `env:"SECRET_KEY,required,notEmpty"`
	// FileDirectory holds the uploaded files. All servers of one deployment share it.
	FileDirectory string `env:"FILE_DIRECTORY,required,notEmpty"`
	// TrustedProxies lists the addresses or CIDR ranges whose X-Forwarded-For header is accepted.
	TrustedProxies []string   `env:"TRUSTED_PROXIES"`
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	RateLimits     RateLimits `envPrefix:"RATE_LIMIT_"`
}

// RateLimits holds the write limit per user, and the sign-in limits per 15 minutes.
type RateLimits struct {
	WritesPerSecond   PositiveInt `env:"WRITES_PER_SECOND" envDefault:"20"`
	WriteBurst        PositiveInt `env:"WRITE_BURST" envDefault:"200"`
	SignInsPerAddress PositiveInt `env:"SIGN_INS_PER_ADDRESS" envDefault:"10"`
	SignInsPerIP      PositiveInt `env:"SIGN_INS_PER_IP" envDefault:"2000"`
}

// PositiveInt is a setting that must be at least 1.
type PositiveInt int

// UnmarshalText implements encoding.TextUnmarshaler.
func (i *PositiveInt) UnmarshalText(text []byte) error {
	value, err := strconv.Atoi(string(text))
	if err != nil || value < 1 {
		return fmt.Errorf("value must be a positive integer: value=%q", text)
	}
	*i = PositiveInt(value)
	return nil
}

// Load returns the settings in environment.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return config, err
	}
	config.PublicURL = strings.TrimRight(config.PublicURL, "/")
	publicURL, err := url.Parse(config.PublicURL)
	if err != nil || publicURL.Host == "" || (publicURL.Scheme != "http" && publicURL.Scheme != "https") {
		return config, errors.New("PUBLIC_URL must be an absolute http or https URL")
	}
	if len(config.SecretKey) < minSecretKeyLength {
		return config, fmt.Errorf("SECRET_KEY must have at least %d bytes: length=%d", minSecretKeyLength, len(config.SecretKey))
	}
	return config, nil
}
