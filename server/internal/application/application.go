// Package application assembles the server from its packages.
package application

import (
	"log/slog"
	"net/http"
	"time"

	"gorm.io/gorm"

	"feltvern.no/server/internal/account"
	"feltvern.no/server/internal/accountmail"
	"feltvern.no/server/internal/auth"
	"feltvern.no/server/internal/config"
	"feltvern.no/server/internal/datasheet"
	"feltvern.no/server/internal/httpapi"
	"feltvern.no/server/internal/importer"
	"feltvern.no/server/internal/mail"
	"feltvern.no/server/internal/media"
	"feltvern.no/server/internal/metrics"
	"feltvern.no/server/internal/payroll"
	"feltvern.no/server/internal/realtime"
	"feltvern.no/server/internal/recordsync"
	"feltvern.no/server/internal/trip"
)

// Dependencies are what differs between production and tests.
type Dependencies struct {
	DB     *gorm.DB
	Now    func() time.Time
	Hasher *auth.PasswordHasher
	Logger *slog.Logger
}

// Application is the assembled server.
type Application struct {
	httpapi.Services
	Handler http.Handler
}

// New assembles the services and the HTTP handler.
func New(settings config.Server, dependencies Dependencies) (*Application, error) {
	mediaStore, err := media.NewStore(settings.Media)
	if err != nil {
		return nil, err
	}
	mailSender, err := mail.NewSender(settings.SMTP)
	if err != nil {
		return nil, err
	}
	pool, err := dependencies.DB.DB()
	if err != nil {
		return nil, err
	}
	engine := NewEngine(dependencies)
	authService := auth.NewService(dependencies.DB, dependencies.Now, settings.JWTSecret, dependencies.Hasher)
	services := httpapi.Services{
		DB:          dependencies.DB,
		Logger:      dependencies.Logger,
		Metrics:     metrics.NewRegistry(pool),
		Sync:        engine,
		Live:        realtime.NewHub(settings.Database.URL, engine, dependencies.Logger),
		Media:       media.NewService(dependencies.DB, dependencies.Now, mediaStore, engine),
		Auth:        authService,
		AccountMail: accountmail.NewService(dependencies.DB, authService, mailSender, dependencies.Logger),
		Imports:     importer.NewService(dependencies.DB, engine, dependencies.Now),
		Accounts:    NewAccountService(engine, dependencies.Hasher),
		Payroll:     payroll.NewService(dependencies.DB),
		DataSheets:  datasheet.NewExtractor(),
	}
	handler, err := httpapi.NewHandler(settings, services)
	if err != nil {
		return nil, err
	}
	return &Application{Services: services, Handler: handler}, nil
}

// NewAccountService returns the one service that the create-company command needs.
func NewAccountService(engine *recordsync.Engine, hasher *auth.PasswordHasher) *account.Service {
	return account.NewService(engine, hasher, trip.CreateDefaultRateTables)
}

// NewEngine returns an engine for every entity. A process uses one, so that its writers share a queue.
func NewEngine(dependencies Dependencies) *recordsync.Engine {
	return recordsync.NewEngine(dependencies.DB, dependencies.Now, ListEntities())
}
