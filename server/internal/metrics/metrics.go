// Package metrics collects the server's Prometheus metrics.
package metrics

import (
	"database/sql"
	"net/http"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

// Registry holds the metrics of one server process. No label identifies a company or a user.
type Registry struct {
	gatherer         prometheus.Gatherer
	requestDurations *prometheus.HistogramVec
	requestsInFlight *prometheus.GaugeVec
}

// NewRegistry returns a registry that also reports on the process, the Go runtime and pool.
func NewRegistry(pool *sql.DB) *Registry {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewDBStatsCollector(pool, "feltvern"))
	return &Registry{
		gatherer: registry,
		requestDurations: promauto.With(registry).NewHistogramVec(prometheus.HistogramOpts{
			Name: "feltvern_http_request_duration_seconds", Help: "Duration of finished requests.",
		}, []string{"route", "status"}),
		requestsInFlight: promauto.With(registry).NewGaugeVec(prometheus.GaugeOpts{
			Name: "feltvern_http_requests_in_flight", Help: "Requests in progress, open WebSocket connections included.",
		}, []string{"route"}),
	}
}

// StartRequest counts a request as in flight until finishRequest is called.
// route must come from a fixed set, because each value creates time series.
func (r *Registry) StartRequest(route string) (finishRequest func(status int)) {
	startedAt := time.Now()
	inFlight := r.requestsInFlight.WithLabelValues(route)
	inFlight.Inc()
	return func(status int) {
		inFlight.Dec()
		r.requestDurations.WithLabelValues(route, strconv.Itoa(status)).Observe(time.Since(startedAt).Seconds())
	}
}

// NewHandler serves GET /metrics, without authentication.
func (r *Registry) NewHandler() http.Handler {
	router := http.NewServeMux()
	router.Handle("GET /metrics", promhttp.HandlerFor(r.gatherer, promhttp.HandlerOpts{}))
	return router
}
