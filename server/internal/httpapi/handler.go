// Package httpapi serves the routes of api/openapi.yaml.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"
	"gorm.io/gorm"

	"feltvern.no/server/internal/account"
	"feltvern.no/server/internal/accountmail"
	"feltvern.no/server/internal/apperror"
	"feltvern.no/server/internal/auth"
	"feltvern.no/server/internal/config"
	"feltvern.no/server/internal/datasheet"
	"feltvern.no/server/internal/importer"
	"feltvern.no/server/internal/media"
	"feltvern.no/server/internal/metrics"
	"feltvern.no/server/internal/openapi"
	"feltvern.no/server/internal/payroll"
	"feltvern.no/server/internal/realtime"
	"feltvern.no/server/internal/recordsync"
)

// Services are what the handlers call.
type Services struct {
	DB          *gorm.DB
	Logger      *slog.Logger
	Metrics     *metrics.Registry
	Auth        *auth.Service
	Accounts    *account.Service
	AccountMail *accountmail.Service
	Imports     *importer.Service
	Sync        *recordsync.Engine
	Live        *realtime.Hub
	Media       *media.Service
	Payroll     *payroll.Service
	DataSheets  *datasheet.Extractor
}

// server implements openapi.ServerInterface.
type server struct {
	Services
}

// NewHandler returns the router with its middleware.
func NewHandler(settings config.Server, services Services) (http.Handler, error) {
	router, err := newRouter(settings, services)
	if err != nil {
		return nil, err
	}
	return addCompression(router)
}

func newRouter(settings config.Server, services Services) (*gin.Engine, error) {
	gin.SetMode(gin.ReleaseMode)
	router := gin.New()
	if err := router.SetTrustedProxies(settings.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	handlers := &server{services}
	router.Use(handlers.logRequest, handlers.measureRequest, gin.CustomRecoveryWithWriter(nil, respondToPanic))
	if len(settings.CORSOrigins) > 0 {
		corsConfig := cors.Config{
			AllowOrigins: settings.CORSOrigins,
			AllowMethods: []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch},
			AllowHeaders: []string{"Authorization", "Content-Type"},
			MaxAge:       time.Hour,
		}
		if err := corsConfig.Validate(); err != nil {
			return nil, fmt.Errorf("parse CORS_ORIGINS: %w", err)
		}
		router.Use(cors.New(corsConfig))
	}
	router.NoRoute(func(c *gin.Context) {
		respondWithError(c, apperror.NewNotFound("no route matches %s %s", c.Request.Method, c.Request.URL.Path))
	})
	routes := router.Group("", limitBody, handlers.authenticateRequest, validateRequest)
	openapi.RegisterHandlersWithOptions(routes, handlers, openapi.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) {
			respondWithError(c, apperror.NewMalformed("", "%v", err))
		},
	})
	return router, nil
}

func addCompression(handler http.Handler) (http.Handler, error) {
	wrapHandler, err := gzhttp.NewWrapper(
		gzhttp.ContentTypes([]string{"application/json", "text/csv"}),
		gzhttp.CompressionLevel(gzip.BestSpeed), gzhttp.EnableZstd(false))
	if err != nil {
		return nil, fmt.Errorf("configure compression: %w", err)
	}
	return wrapHandler(handler), nil
}
