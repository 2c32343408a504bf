// Package config reads the server's settings from the environment.
package config

import (
	"fmt"

	"github.com/caarlos0/env/v11"
)

const minSecretBytes = 32

// Database holds the setting that every command needs.
type Database struct {
	URL string `env:"DATABASE_URL,notEmpty"`
}

// Server holds the settings of the serve command.
type Server struct {
	Database       Database
	JWTSecret      string   `env:"JWT_SECRET,notEmpty"`
	ListenAddress  string   `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	CORSOrigins    []string `env:"CORS_ORIGINS"`
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
}

// LoadDatabase reads DATABASE_URL.
func LoadDatabase() (Database, error) {
	return env.ParseAs[Database]()
}

// LoadServer reads and validates the settings of the serve command.
func LoadServer() (Server, error) {
	settings, err := env.ParseAs[Server]()
	if err != nil {
		return Server{}, err
	}
	if len(settings.JWTSecret) < minSecretBytes {
		return Server{}, fmt.Errorf("JWT_SECRET has %d bytes, expected at least %d", len(settings.JWTSecret), minSecretBytes)
	}
	return settings, nil
}
