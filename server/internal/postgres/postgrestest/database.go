// Package postgrestest gives each test its own migrated database on the server at DATABASE_URL.
package postgrestest

import (
	"context"
	"database/sql"
	"net/url"
	"os"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"feltvern.no/server/internal/postgres"
	"feltvern.no/server/migrations"
)

// CreateDatabase returns the URL of a migrated database that is dropped when the test passes.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	databaseURL := os.Getenv("DATABASE_URL")
	require.NotEmpty(t, databaseURL, "DATABASE_URL is not set; `npm run test:server` supplies a default")
	server, err := pgx.ParseConfig(databaseURL)
	require.NoError(t, err)
	parsedURL, err := url.Parse(databaseURL)
	require.NoError(t, err)
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      server.Host,
		Port:                      strconv.Itoa(int(server.Port)),
		User:                      server.User,
		Password:                  server.Password,
		Database:                  "postgres",
		Options:                   parsedURL.RawQuery,
		TestRole:                  &pgtestdb.Role{Username: server.User, Password: server.Password},
		ForceTerminateConnections: true,
	}, migrator{}).URL()
}

type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(_ context.Context, _ *sql.DB, template pgtestdb.Config) error {
	return postgres.ApplyMigrations(template.URL())
}
