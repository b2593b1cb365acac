// Package config reads the production settings from the environment.
package config

import (
	"errors"
	"fmt"
	"strings"

	"github.com/caarlos0/env/v11"
)

const minSecretLength = 32

// Config holds the environment variables of the sunwright command.
type Config struct {
	DatabaseURL    string `env:"DATABASE_URL,notEmpty"`
	RedisURL       string `env:"REDIS_URL,notEmpty"`
	SMTPURL        string `env:"SMTP_URL,notEmpty"`
	MailFrom       string `env:"MAIL_FROM,notEmpty"`
	JWTSecret      string `env:"JWT_SECRET,notEmpty"`
	EncryptionKeys List   `env:"ENCRYPTION_KEYS,notEmpty"`
	HTTPAddress    string `env:"HTTP_ADDR" envDefault:":8080"`
	TrustedProxies List   `env:"TRUSTED_PROXIES"`
	PhotoDirectory string `env:"PHOTO_DIRECTORY"`
	S3Bucket       string `env:"S3_BUCKET"`
}

// List is a variable whose items are separated by commas, with or without spaces.
type List []string

// UnmarshalText implements encoding.TextUnmarshaler.
func (l *List) UnmarshalText(text []byte) error {
	*l = strings.Fields(strings.ReplaceAll(string(text), ",", " "))
	return nil
}

// Parse reads environment, which has the form of os.Environ. Its error names every missing variable.
func Parse(environment []string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: env.ToMap(environment)})
	switch {
	case err != nil:
		return Config{}, err
	case len(config.JWTSecret) < minSecretLength:
		return Config{}, fmt.Errorf("JWT_SECRET must be at least %d bytes", minSecretLength)
	case (config.PhotoDirectory == "") == (config.S3Bucket == ""):
		return Config{}, errors.New("set exactly one of PHOTO_DIRECTORY and S3_BUCKET")
	default:
		return config, nil
	}
}
