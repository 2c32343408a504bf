package apitest

import (
	"context"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

// Timeout bounds every wait for another goroutine or process. Only a failing test reaches it.
const Timeout = time.Minute

// WaitUntil polls isDone, and fails the test after Timeout.
func WaitUntil(t testing.TB, isDone func() bool) {
	t.Helper()
	require.Eventually(t, isDone, Timeout, 20*time.Millisecond)
}

// openConnection returns a connection to the server's database that closes when the test ends.
func (s *Server) openConnection() *pgx.Conn {
	s.t.Helper()
	connection, err := pgx.Connect(s.t.Context(), s.Settings.Database.URL)
	require.NoError(s.t, err)
	s.t.Cleanup(func() { connection.Close(context.Background()) })
	return connection
}

// WaitForSessions waits until condition selects expectedCount rows of pg_stat_activity for the server's database.
func (s *Server) WaitForSessions(condition string, expectedCount int) {
	s.t.Helper()
	connection := s.openConnection()
	WaitUntil(s.t, func() bool {
		var sessionCount int
		row := connection.QueryRow(s.t.Context(), "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND "+condition)
		return row.Scan(&sessionCount) == nil && sessionCount == expectedCount
	})
}

// TableLock stops a request at its first write to a table. Reads are not blocked.
type TableLock struct {
	server     *Server
	connection *pgx.Conn
}

// LockTable locks a table until Release is called, or for at most one minute.
func (s *Server) LockTable(table string) *TableLock {
	s.t.Helper()
	connection := s.openConnection()
	_, err := connection.Exec(s.t.Context(), "SET idle_in_transaction_session_timeout = '1min'; BEGIN; LOCK "+table+" IN EXCLUSIVE MODE")
	require.NoError(s.t, err)
	return &TableLock{server: s, connection: connection}
}

// WaitForBlockedStatement returns once a request has reached the lock.
func (l *TableLock) WaitForBlockedStatement() {
	l.server.t.Helper()
	l.server.WaitForSessions("wait_event = 'relation'", 1)
}

// Release unlocks the table. It fails the test if the lock has timed out.
func (l *TableLock) Release() {
	l.server.t.Helper()
	_, err := l.connection.Exec(l.server.t.Context(), "COMMIT")
	require.NoError(l.server.t, err)
}
