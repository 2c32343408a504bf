// Package config reads the server's settings from the environment.
package config

import (
	"cmp"
	"fmt"

	"github.com/caarlos0/env/v11"
)

const (
	minSecretBytes  = 32
	implicitTLSPort = 465
)

// Database holds the setting that every command needs.
type Database struct {
	URL string `env:"DATABASE_URL,notEmpty"`
}

// Server holds the settings of the serve command.
type Server struct {
	Database       Database
	JWTSecret      string   `env:"JWT_SECRET,notEmpty"`
	ListenAddress  string   `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	MetricsAddress string   `env:"METRICS_ADDRESS"`
	CORSOrigins    []string `env:"CORS_ORIGINS"`
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
	Media          Media
	SMTP           SMTP `envPrefix:"SMTP_"`
}

// SMTP holds the address of a mail server and its credentials. Without Host no mail is sent.
type SMTP struct {
	Host string `env:"HOST"`
	Port int    `env:"PORT" envDefault:"587"`
	// Security is starttls, tls or none.
	Security string `env:"SECURITY"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM"`
}

// GetSecurity returns Security, or else the encryption that is standard for Port.
func (s SMTP) GetSecurity() string {
	if s.Port == implicitTLSPort {
		return cmp.Or(s.Security, "tls")
	}
	return cmp.Or(s.Security, "starttls")
}

// Media says where files are stored: in S3 if its endpoint is set, and otherwise in Directory.
type Media struct {
	Directory string `env:"MEDIA_DIRECTORY" envDefault:"media"`
	S3        S3     `envPrefix:"S3_"`
}

// S3 holds the address of a bucket and its credentials.
type S3 struct {
	Endpoint  string `env:"ENDPOINT"`
	Region    string `env:"REGION"`
	Bucket    string `env:"BUCKET"`
	AccessKey string `env:"ACCESS_KEY"`
	SecretKey string `env:"SECRET_KEY"`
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
	if s3 := settings.Media.S3; (s3.Endpoint == "") != (s3.Bucket == "") {
		return Server{}, fmt.Errorf("S3_ENDPOINT is %q and S3_BUCKET is %q, expected both or neither", s3.Endpoint, s3.Bucket)
	}
	return settings, nil
}
